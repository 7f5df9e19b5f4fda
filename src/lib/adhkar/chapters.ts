import type { AyahId } from '@/lib/quran/structure';

export interface QuranRange {
  first: AyahId;
  last: AyahId;
  /** The mushaf's words, where only a part of the range is said. */
  excerpt?: string;
}

export type DhikrPart = { text: string } | QuranRange;
