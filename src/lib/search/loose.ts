import type { Span } from './matches';
import { keepClosest, readingsFrom, type Letters, type Reading } from './readings';
import { NOWHERE, type Position, type SearchIndex, type Term } from './searchIndex';

export interface LooseMatch extends Span {
  slips: number;
}

const MOST_SLIPS_IN_A_WORD = 2;

/** Every run of words that the query can be read as with at most `allowed` slips, wherever its spaces fall. */
export function findLoosely(index: SearchIndex, query: Letters, allowed: number): LooseMatch[] {
  const { trie, text, spellings, firstPosition, nextPosition } = index;
  const found: LooseMatch[] = [];

  // The Quran's words repeat, so the tree is asked once for each offset, not once for each occurrence.
  const readingsByOffset: Map<Term, Reading[]>[] = [];
  const readingsAt = (offset: number) =>
    (readingsByOffset[offset] ??= readingsFrom(trie, query, offset, Math.min(allowed, MOST_SLIPS_IN_A_WORD)));

  // The last word may still be being typed.
  const lastWordStart = [...query.breaks].at(-2) ?? 0;
  const lastWord = query.text.slice(lastWordStart);
  const beginsWithLastWord = (spelling: string) => spelling.startsWith(lastWord);

  /** Carries on after the word at `position`, which can be read in these `ways`. */
  function follow(first: Position, position: Position, ways: readonly Reading[]) {
    const term = text[position + 1] ?? NOWHERE;
    let onward: Reading[] | undefined;
    for (let way = 0; way < ways.length; way++) {
      const { end, slips } = ways[way] as Reading;
      if (end === query.text.length) {
        found.push({ first, last: position, slips });
        continue;
      }
      if (end === lastWordStart && spellings[term]?.some(beginsWithLastWord)) {
        found.push({ first, last: position + 1, slips });
      }
      const next = readingsAt(end).get(term);
      if (!next) continue;
      for (const reading of next) {
        if (slips + reading.slips <= allowed) keepClosest((onward ??= []), reading.end, slips + reading.slips);
      }
    }
    if (onward) follow(first, position + 1, onward);
  }

  readingsAt(0).forEach((ways, term) => {
    let position = firstPosition[term] ?? NOWHERE;
    for (; position !== NOWHERE; position = nextPosition[position] ?? NOWHERE) follow(position, position, ways);
  });
  return found;
}
