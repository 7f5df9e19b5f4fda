import type { AyahId } from '@/lib/quran/structure';
import { findPhrase } from './findPhrase';
import { ayatOf, GRADE, gradeWords, matchedPositions, type Matches } from './matches';
import type { Phrase } from './phrase';
import type { Position, SearchIndex } from './searchIndex';

/** Grades the ayat that have every word of the phrase somewhere, each word being searched for as if alone. */
export function matchInAnyOrder(index: SearchIndex, matches: Matches, phrase: Phrase) {
  const distinct = new Map(phrase.map((word) => [word.folded, word]));
  // Long words are the rare ones, and so end a hopeless search soonest.
  const words = [...distinct.values()].sort((a, b) => b.folded.length - a.folded.length);

  let candidates: { ayah: AyahId; positions: Position[] }[] | undefined;
  for (const word of words) {
    const found = findPhrase(index, [word]);
    candidates ??= ayatOf(found).map((ayah) => ({ ayah, positions: [] }));
    candidates = candidates.filter(({ ayah }) => found.ayahGrades[ayah]);
    if (candidates.length === 0) return;
    for (const { ayah, positions } of candidates) {
      positions.push(...matchedPositions(index, found, ayah, found.ayahGrades[ayah] ?? 0));
    }
  }

  for (const { positions } of candidates ?? []) {
    for (const position of positions) gradeWords(index, matches, { first: position, last: position }, GRADE.anyOrder);
  }
}
