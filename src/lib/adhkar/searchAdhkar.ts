import { filterByName, foldArabic } from '@/lib/arabic/fold';
import type { Chapter } from './chapters';

const SHORTEST_QUERY = 2;
const MOST_HITS = 200;

export interface AdhkarHit {
  chapter: Chapter;
  /** The place of the dhikr that matched, unless the chapter's title did. */
  place?: number;
}

/** Chapters by title, then adhkar that hold the phrase, then those that hold its words. Undefined for too short a query. */
export function searchAdhkar(chapters: readonly Chapter[], typed: string): AdhkarHit[] | undefined {
  const phrase = foldArabic(typed);
  if (phrase.length < SHORTEST_QUERY) return undefined;

  const words = phrase.split(' ');
  const titled = filterByName(chapters, typed, ({ title }) => title);
  const holdingWords = chapters
    .filter((chapter) => !titled.includes(chapter))
    .flatMap((chapter) => chapter.adhkar.map(({ folded }, place) => ({ chapter, place, folded })))
    .filter(({ folded }) => words.every((word) => folded.includes(word)));

  return [
    ...titled.map((chapter) => ({ chapter })),
    ...holdingWords.filter(({ folded }) => folded.includes(phrase)),
    ...holdingWords.filter(({ folded }) => !folded.includes(phrase)),
  ].slice(0, MOST_HITS);
}
