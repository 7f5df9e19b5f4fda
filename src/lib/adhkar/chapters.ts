import type { AyahId } from '@/lib/quran/structure';

export interface QuranRange {
  first: AyahId;
  last: AyahId;
  /** The mushaf's words, where only a part of the range is said. */
  excerpt?: string;
}

export type DhikrPart = { text: string } | QuranRange;

/** What one counter counts. An item whose phrases are repeated differently is several of these. */
export interface Dhikr {
  parts: DhikrPart[];
  target: number;
  source: string;
  /** Folded for search. */
  folded: string;
}

export interface Chapter {
  /** From 1, as the `azkar` package orders them. */
  number: number;
  title: string;
  adhkar: Dhikr[];
}

export interface Occasion {
  title: string;
  chapters: Chapter[];
}

export const HIGHEST_TARGET = 100;

export const chaptersOf = (all: readonly Occasion[]): Chapter[] => all.flatMap(({ chapters }) => chapters);

export const isQuran = (part: DhikrPart): part is QuranRange => 'first' in part;
