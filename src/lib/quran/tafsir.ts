import { readContent } from '@/lib/content/files';
import { indexOfSpan, itemAt } from '@/lib/content/itemAt';
import { resourceFamily } from '@/lib/content/resource';
import type { AyahId } from './structure';

/** The explanation of the ayat `first` to `last`. */
export interface Tafsir {
  first: AyahId;
  last: AyahId;
  source: 'muyassar' | 'jalalayn';
  text: string;
}

const SURAHS_KEPT = 12;

export const surahTafsir = resourceFamily((surah: number) => readContent<Tafsir[]>(`tafsir_${surah}`), SURAHS_KEPT);

/** One English string an ayah. */
export const surahTranslation = resourceFamily(
  (surah: number) => readContent<string[]>(`translation_${surah}`),
  SURAHS_KEPT,
);

export function tafsirOf(entries: readonly Tafsir[], id: AyahId): Tafsir {
  const starts = entries.map(({ first }) => first);
  return itemAt(entries, indexOfSpan(starts, id));
}
