import { itemAt } from '@/lib/content/itemAt';
import { surahOf, type AyahId, type Surah } from '@/lib/quran/structure';
import { matchInAnyOrder } from './anyOrder';
import { isStandardWord } from './exact';
import { findPhrase } from './findPhrase';
import { ayatOf, GRADE, gradeWords, matchedPositions, type Matches } from './matches';
import { afterBasmala, letterCount, type Phrase } from './phrase';
import type { Query } from './query';
import type { SearchIndex } from './searchIndex';

const MOST_HITS_SHOWN = 200;
/** Two words meet across an ayah's end too often by chance. */
const FEWEST_WORDS_ACROSS_AYAT = 3;
/** Anything shorter is inside so many words that marking them all would hide the real match. */
const FEWEST_LETTERS_TO_MARK_ALL = 3;

export type Rank = 'reference' | keyof typeof GRADE;

/** By grade. An ayah that was asked for by number has none. */
const RANKS: Rank[] = ['reference', 'anyOrder', 'acrossAyat', 'loose', 'attached', 'whole'];

export interface Hit {
  id: AyahId;
  rank: Rank;
  /** The matched words, as indexes into `wordsOf` the ayah. */
  words: number[];
  /** The first word of the best match. */
  focus: number;
}

export interface Results {
  /** Every ayah found, ranked. */
  ayat: readonly AyahId[];
  hit: (id: AyahId) => Hit;
}

function findMatches(index: SearchIndex, phrase: Phrase): Matches {
  const matches = findPhrase(index, phrase);
  // Real words that match only by a guess, as «موسى فرعون» does «موسى وفرعون», are as likely a list of words.
  const mayBeList = matches.guessed === matches.count && phrase.every(({ folded }) => isStandardWord(index, folded));
  if (phrase.length === 1 || (matches.count > 0 && !mayBeList)) return matches;

  if (matches.count === 0 && phrase.length >= FEWEST_WORDS_ACROSS_AYAT) {
    for (const span of matches.overruns) gradeWords(index, matches, span, GRADE.acrossAyat);
  }
  const opening = afterBasmala(phrase);
  if (matches.count === 0 && opening.length > 0) return findMatches(index, opening);
  matchInAnyOrder(index, matches, phrase);
  return matches;
}

export function search(index: SearchIndex, { phrase, ayat }: Query): Results {
  if (phrase.length === 0) return { ayat, hit: (id) => ({ id, rank: 'reference', words: [], focus: 0 }) };

  const matches = findMatches(index, phrase);
  const marksAll = letterCount(phrase) >= FEWEST_LETTERS_TO_MARK_ALL;
  return {
    ayat: ayatOf(matches),
    hit(id) {
      const grade = itemAt(matches.ayahGrades, id);
      const start = itemAt(index.ayahStarts, id);
      return {
        id,
        rank: itemAt(RANKS, grade),
        words: matchedPositions(index, matches, id, marksAll ? 1 : grade).map((position) => position - start),
        focus: matches.wordGrades.indexOf(grade, start) - start,
      };
    },
  };
}

/** The best hits, or all those of one surah. A surah's are not capped, so that every hit can be reached. */
export function hitsToShow({ ayat, hit }: Results, surah?: Surah): Hit[] {
  return (surah ? ayat.filter((id) => surahOf(id) === surah) : ayat.slice(0, MOST_HITS_SHOWN)).map(hit);
}

export const isApproximate = (rank: Rank) => rank === 'loose' || rank === 'anyOrder';

/** The surahs that have hits, in mushaf order. */
export function hitsBySurah({ ayat }: Results): { surah: Surah; count: number }[] {
  const counts = new Map<Surah, number>();
  for (const surah of ayat.map(surahOf)) counts.set(surah, (counts.get(surah) ?? 0) + 1);
  return [...counts].map(([surah, count]) => ({ surah, count })).sort((a, b) => a.surah.number - b.surah.number);
}
