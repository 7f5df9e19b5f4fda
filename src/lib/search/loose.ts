import type { Matches, Span } from './matches';
import { keepClosest, lettersOf, readingsFrom, type Reading } from './readings';
import { forEachPosition, NOWHERE, type Position, type SearchIndex, type Term } from './searchIndex';
import type { Scope } from './skeleton';

export interface LooseMatch extends Span {
  slips: number;
}

const MOST_SLIPS_IN_A_WORD = 2;

/**
 * Every run of words that `words` can be read as with at most `allowed` slips, wherever their spaces fall.
 * Runs that start at a word already in `known` are left out.
 */
export function findLoosely(
  index: SearchIndex,
  known: Matches,
  scope: Scope,
  words: readonly string[],
  allowed: number,
) {
  const { trie, text, spellings } = index;
  const { wordGrades } = known;
  const letters = lettersOf(words);
  const { length } = letters.bits;
  const found: LooseMatch[] = [];

  // The Quran's words repeat, so the tree is asked once for each offset, not once for each occurrence.
  const answers = new Array<Map<Term, Reading[]> | undefined>((length + 1) * (MOST_SLIPS_IN_A_WORD + 1));
  function readingsAt(offset: number, slipsSoFar: number) {
    const spare = allowed - slipsSoFar < MOST_SLIPS_IN_A_WORD ? allowed - slipsSoFar : MOST_SLIPS_IN_A_WORD;
    return (answers[spare * length + offset] ??= readingsFrom(trie, letters, offset, spare));
  }

  // The last word may still be being typed.
  const lastWord = words.at(-1) ?? '';
  const lastWordStart = length - lastWord.length;
  const beginsWithLastWord = (spelling: string) => spelling.startsWith(lastWord);

  /** Carries on after the word at `position`, which can be read in these `ways`. */
  function follow(first: Position, position: Position, ways: readonly Reading[]) {
    const term = text[position + 1] ?? NOWHERE;
    let onward: Reading[] | undefined;
    for (let way = 0; way < ways.length; way++) {
      const { end, slips } = ways[way] as Reading;
      if (end === length) {
        found.push({ first, last: position, slips });
        continue;
      }
      if (end === lastWordStart && spellings[term]?.some(beginsWithLastWord)) {
        found.push({ first, last: position + 1, slips });
      }
      const next = readingsAt(end, slips).get(term);
      if (next) for (const reading of next) keepClosest((onward ??= []), reading.end, slips + reading.slips);
    }
    if (onward) follow(first, position + 1, onward);
  }

  readingsAt(0, 0).forEach((ways, term) => {
    forEachPosition(index, scope, term, (position) => {
      if (wordGrades[position] === 0) follow(position, position, ways);
    });
  });
  return found;
}
