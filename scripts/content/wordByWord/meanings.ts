import { foldArabic } from '@/lib/arabic/fold';
import { indexOfSpan, itemAt } from '@/lib/content/itemAt';

/** What al-Jalalayn says of the words from `first` up to, but not including, `end`. */
export interface Meaning {
  first: number;
  end: number;
  text: string;
}

/** A quotation found in the ayah. `from` and `to` count the ayah's letters. */
interface Match {
  quotation: RegExpExecArray;
  from: number;
  to: number;
}

/** The book quotes a prefix such as «و» apart from its word. */
const LONGEST_PREFIX = 2;

/** The book's spelling is loose in its spaces, alifs and hamzas. */
const lettersOf = (text: string) => foldArabic(text).replace(/[ اء]/g, '');

/** A few entries put their quotations in round brackets. */
const quotationsIn = (entry: string) => [...entry.matchAll(entry.includes('«') ? /«([^«»]*)»/g : /\(([^()]*)\)/g)];

/** The matches, in the order of both texts, that cover the most letters. The book also quotes other ayat. */
function bestChain(matches: Match[]): Match[] {
  let best = { letters: 0, chain: [] as Match[] };
  const endingAt: (typeof best & { last: Match })[] = [];
  for (const match of matches) {
    const before = endingAt
      .filter(({ last }) => last.quotation !== match.quotation && last.to <= match.from)
      .reduce<typeof best>((most, other) => (other.letters > most.letters ? other : most), { letters: 0, chain: [] });
    const extended = { letters: before.letters + match.to - match.from, chain: [...before.chain, match] };
    endingAt.push({ ...extended, last: match });
    if (extended.letters > best.letters) best = extended;
  }
  return best.chain;
}

/** Reads an entry, written `«words» explanation`, against its ayah's words in standard spelling. */
export function meaningsIn(entry: string, words: readonly string[]): Meaning[] {
  let letters = '';
  const starts = [0, ...words.map((word) => (letters += lettersOf(word)).length)];
  const wordAt = (letter: number) => indexOfSpan(starts, letter);
  const depthInWord = (letter: number) => letter - itemAt(starts, wordAt(letter));

  const matches = quotationsIn(entry).flatMap((quotation) => {
    const quoted = lettersOf(itemAt(quotation, 1));
    return Array.from(letters, (_, from) => ({ quotation, from, to: from + quoted.length })).filter(
      ({ from, to }) =>
        to > from && letters.startsWith(quoted, from) && Math.max(depthInWord(from), depthInWord(to)) <= LONGEST_PREFIX,
    );
  });

  const chain = bestChain(matches);
  return chain.flatMap(({ quotation, from, to }, at) => {
    const explanation = entry.slice(quotation.index + quotation[0].length, chain[at + 1]?.quotation.index);
    const text = explanation.replace(/^[\s.،:؛]+|[\s،:؛]+$/g, '');
    // What follows a prefix leads into the next words, and explains none.
    const explainsWords = depthInWord(to) === 0 && foldArabic(text) !== '';
    return explainsWords ? [{ first: wordAt(from), end: wordAt(to), text }] : [];
  });
}
