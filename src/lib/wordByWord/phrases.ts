import { readContent } from '@/lib/content/files';
import { resourceFamily } from '@/lib/content/resource';

/** Consecutive words of an ayah that al-Jalalayn explains together, or does not explain. */
export interface Phrase {
  /** The index of its first word in the ayah. */
  first: number;
  /** One English gloss for each word. */
  glosses: string[];
  meaning?: string;
}

const SURAHS_KEPT = 2;

/** The phrases of each of a surah's ayat. */
export const surahPhrases = resourceFamily((surah: number) => readContent<Phrase[][]>(`phrases_${surah}`), SURAHS_KEPT);
