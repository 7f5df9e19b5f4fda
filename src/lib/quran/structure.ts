import index from '@assets/content/quran_index.json';
import { indexOfSpan, itemAt } from '@/lib/content/itemAt';

/** An ayah's place in the whole Quran, from 0 (1:1) to 6235 (114:6). Content arrays are indexed by it. */
export type AyahId = number;

/** An ayah as people name it, and as it is stored. Both numbers start at 1. */
export interface AyahRef {
  surah: number;
  ayah: number;
}

export interface Surah {
  number: number;
  name: string;
  ayahCount: number;
  meccan: boolean;
  firstAyah: AyahId;
}

export const AYAH_COUNT = 6236;
export const PAGE_COUNT = 604;
export const JUZ_COUNT = 30;
export const QUARTERS_PER_JUZ = 8;

let ayatSoFar = 0;
export const surahs: readonly Surah[] = index.surahs.map((surah, at) => {
  const firstAyah = ayatSoFar;
  ayatSoFar += surah.ayahCount;
  return { ...surah, number: at + 1, firstAyah };
});

const surahStarts = surahs.map(({ firstAyah }) => firstAyah);

export const pageStarts: readonly AyahId[] = index.pageStarts;
export const quarterStarts: readonly AyahId[] = index.quarterStarts;

export const surahByNumber = (number: number): Surah => itemAt(surahs, number - 1);
export const surahOf = (id: AyahId): Surah => itemAt(surahs, indexOfSpan(surahStarts, id));

export function isAyahRef({ surah, ayah }: AyahRef): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= (surahs[surah - 1]?.ayahCount ?? 0);
}

export const isPage = (page: number): boolean => Number.isInteger(page) && page >= 1 && page <= PAGE_COUNT;

export function idOf(ref: AyahRef): AyahId {
  if (!isAyahRef(ref)) throw new RangeError(`No ayah ${ref.surah}:${ref.ayah}`);
  return surahByNumber(ref.surah).firstAyah + ref.ayah - 1;
}

export function refOf(id: AyahId): AyahRef {
  const { number, firstAyah } = surahOf(id);
  return { surah: number, ayah: id - firstAyah + 1 };
}

export const pageOf = (id: AyahId): number => indexOfSpan(pageStarts, id) + 1;
export const firstAyahOfPage = (page: number): AyahId => itemAt(pageStarts, page - 1);

/** From 0 to 239. */
const quarterOf = (id: AyahId): number => indexOfSpan(quarterStarts, id);

export const juzOf = (id: AyahId): number => Math.floor(quarterOf(id) / QUARTERS_PER_JUZ) + 1;
export const firstAyahOfJuz = (juz: number): AyahId => itemAt(quarterStarts, (juz - 1) * QUARTERS_PER_JUZ);

/** Al-Fatiha's basmala is its first ayah, and at-Tawba has none. */
export const opensWithBasmala = (surah: number): boolean => surah !== 1 && surah !== 9;
