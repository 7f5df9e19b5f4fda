import { opensWithBasmala, type AyahId } from '../structure';
import type { Line } from './line';
import type { WordId } from './mushaf';

export type RowContent =
  | { kind: 'line'; line: Line }
  | { kind: 'heading'; surah: number }
  | { kind: 'basmala'; surah: number }
  | { kind: 'pageEnd'; page: number }
  /** The tafsir or translation under an ayah. */
  | { kind: 'notes'; ayah: AyahId };

export type Row = RowContent & {
  key: string;
  height: number;
  /** The word that is being read while this row is at the top. */
  word: WordId;
};

// The font's ink spans 1.84 em.
const LEADING = 1.95;

export const lineHeightAt = (fontSize: number): number => Math.round(fontSize * LEADING);

export function lineRow(line: Line, key: string, height: number): Row {
  return { kind: 'line', key, height, word: line.from, line };
}

/** The heading and basmala above a surah's first word. */
export function surahOpening(surah: number, word: WordId, fontSize: number): Row[] {
  const height = lineHeightAt(fontSize);
  const heading: Row = { kind: 'heading', key: `heading ${surah}`, height: height + 24, word, surah };
  return opensWithBasmala(surah)
    ? [heading, { kind: 'basmala', key: `basmala ${surah}`, height, word, surah }]
    : [heading];
}

export const pageEnd = (page: number, word: WordId): Row => ({
  kind: 'pageEnd',
  key: `page ${page}`,
  height: 36,
  word,
  page,
});
