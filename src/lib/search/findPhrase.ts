import { isStandardWord, matchPhrase, matchWord } from './exact';
import { findLoosely, type LooseMatch } from './loose';
import { addMatch, GRADE, isWithinAyah, noMatches, type Matches } from './matches';
import { letterCount, type Phrase } from './phrase';
import type { SearchIndex } from './searchIndex';
import { scopeOf, type Scope } from './skeleton';

const LETTERS_PER_EXTRA_SLIP = 7;
const FEWEST_LETTERS_FOR_A_SLIP = 3;
/** By how many ayat guesses may outnumber the matches that are certain. */
const SPARE_GUESSES = 5;

/** Grades exact matches. Says whether the phrase is one word of the standard spelling, which needs no second guess. */
function matchExactly(index: SearchIndex, matches: Matches, scope: Scope, phrase: Phrase): boolean {
  const [word, ...others] = phrase;
  if (!word) return false;
  if (others.length > 0) {
    matchPhrase(
      index,
      matches,
      scope,
      phrase.map(({ folded }) => folded),
    );
    return false;
  }
  const standard = [word.withAlifs, word.folded].find((spelling) => isStandardWord(index, spelling));
  matchWord(index, matches, standard ?? word.folded, index.standard);
  // The mushaf spells كتاب as كتب. For someone who typed the word كتب, that is only a looser spelling.
  if (!standard) matchWord(index, matches, word.folded, index.other);
  return standard !== undefined;
}

/** The matches with the fewest slips, unless they would swamp a phrase that was found as it was typed. */
function worthShowing(index: SearchIndex, matches: Matches, guesses: LooseMatch[]): LooseMatch[] {
  const fresh = guesses.filter(({ first }) => matches.ayahGrades[index.ayahAt[first] ?? 0] === 0);
  const withinAyah = fresh.filter((guess) => isWithinAyah(index, guess));
  const candidates = withinAyah.length > 0 ? withinAyah : fresh;
  const fewest = candidates.reduce((least, { slips }) => Math.min(least, slips), Infinity);
  const closest = candidates.filter(({ slips }) => slips === fewest);
  if (matches.best !== GRADE.whole) return closest;
  const ayat = new Set(closest.map(({ first }) => index.ayahAt[first]));
  return ayat.size <= matches.count + SPARE_GUESSES ? closest : [];
}

/** The phrase with its words in order: as whole words, with letters attached, and in looser spellings. */
export function findPhrase(index: SearchIndex, phrase: Phrase): Matches {
  const matches = noMatches(index);
  const words = phrase.map(({ withHamza }) => withHamza);
  const scope = scopeOf(index.skeleton, words.join(''));
  if (!scope) return matches;

  const isStandard = matchExactly(index, matches, scope, phrase);
  const length = letterCount(phrase);
  const maySlip = !isStandard && length >= FEWEST_LETTERS_FOR_A_SLIP;
  const mostSlips = 1 + Math.floor(length / LETTERS_PER_EXTRA_SLIP);

  // Nearly every query is settled within one slip, which is far quicker to rule out than several.
  let loose = findLoosely(index, matches, scope, words, maySlip ? 1 : 0);
  if (maySlip && mostSlips > 1 && matches.count === 0 && !loose.some((match) => isWithinAyah(index, match))) {
    loose = findLoosely(index, matches, scope, words, mostSlips);
  }

  const guesses: LooseMatch[] = [];
  for (const match of loose) {
    if (match.slips > 0) guesses.push(match);
    else addMatch(index, matches, match, GRADE.loose);
  }
  const certain = matches.count;
  for (const guess of worthShowing(index, matches, guesses)) addMatch(index, matches, guess, GRADE.loose);
  matches.guessed = matches.count - certain;
  return matches;
}
