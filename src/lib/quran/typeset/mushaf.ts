import { indexOfSpan, itemAt } from '@/lib/content/itemAt';
import type { AyahId } from '../structure';
import type { MushafText } from '../words';

/** A word's place in the whole Quran, from 0. */
export type WordId = number;

/** Widths are whole thousandths of an em. */
export const UNITS_PER_EM = 1000;

/** What the content build measured in the Quran font. */
export interface Measurements {
  /** Each ayah's first word, and then the number of words in all. */
  wordStarts: WordId[];
  /** An ayah's first word includes any quarter sign, and its last the space and number after it. */
  widths: number[];
  space: number;
  /** An ayah's number in its ornament, which is as wide for every number. */
  ornament: number;
}

export interface Mushaf extends Measurements {
  text: MushafText;
}

export const ayahOfWord = ({ wordStarts }: Measurements, word: WordId): AyahId => indexOfSpan(wordStarts, word);

export const firstWordOf = ({ wordStarts }: Measurements, ayah: AyahId): WordId => itemAt(wordStarts, ayah);

/** The word at `index` in an ayah, or its last word if the ayah is shorter. */
export function wordInAyah(measurements: Measurements, ayah: AyahId, index: number): WordId {
  return Math.min(firstWordOf(measurements, ayah) + index, firstWordOf(measurements, ayah + 1) - 1);
}
