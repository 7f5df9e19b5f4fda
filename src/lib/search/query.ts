import { foldArabic } from '@/lib/arabic/fold';
import { letterCount, phraseOf, type Phrase } from './phrase';
import { readReferences, type Named } from './references';

const LONGEST_QUERY = 2000;
const FEWEST_LETTERS = 2;

export interface Query extends Named {
  /** The words to look for. Empty when the query is a reference, or has a problem. */
  phrase: Phrase;
  /** Why there is nothing to look for. */
  problem?: 'tooShort' | 'tooLong' | 'latin';
}

/** Works out what was asked for. It needs no search data, so names and refusals show at once. */
export function readQuery(typed: string): Query {
  if (typed.length > LONGEST_QUERY) return { places: [], ayat: [], phrase: [], problem: 'tooLong' };

  const named = readReferences(typed);
  const folded = foldArabic(typed);
  const namesSomething = named.places.length + named.ayat.length > 0 || named.exceeded !== undefined;
  // A surah's name is also a word to look for. A reference is not.
  if (named.ayat.length > 0 || (namesSomething && /\d/.test(folded))) return { ...named, phrase: [] };

  const phrase = phraseOf(typed);
  if (letterCount(phrase) >= FEWEST_LETTERS) return { ...named, phrase };
  if (namesSomething) return { ...named, phrase: [] };
  return { ...named, phrase: [], problem: /[a-z]/.test(folded) ? 'latin' : 'tooShort' };
}
