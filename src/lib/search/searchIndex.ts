import type { Scope, Skeleton } from './skeleton';
import type { Trie } from './trie';

/** A distinct word of the Quran, whichever way it is spelt. */
export type Term = number;

/** A word's place in the whole Quran, counted from 0. */
export type Position = number;

/** What the content build ships. All of it is folded already. */
export interface SearchData {
  /** For each term, its standard spelling and then its others. Each ends with a space, and may be several words. */
  spellings: string[][];
  /** The term at each position. */
  text: Term[];
  /** The position of each ayah's first word, and lastly the number of words. */
  ayahStarts: Position[];
  /** Leads from every acceptable spelling, without spaces, to its terms. */
  trie: Trie;
  skeleton: Skeleton;
}

/** Spellings as one string, a line for each term, so that one native scan finds any part of any word. */
export interface Lexicon {
  text: string;
  termAt: Uint16Array;
}

export interface SearchIndex extends SearchData {
  standardSpellings: Set<string>;
  standard: Lexicon;
  /** The spellings that differ from the standard one, chiefly the mushaf's. */
  other: Lexicon;
  ayahAt: Uint16Array;
  /** A term's occurrences are a chain: its first position, then the next of each, until `NOWHERE`. */
  firstPosition: Int32Array;
  nextPosition: Int32Array;
}

export const NOWHERE = -1;

function lexiconOf(lines: string[]): Lexicon {
  const text = ` ${lines.join('\n ')}\n`;
  const termAt = new Uint16Array(text.length);
  let start = 0;
  lines.forEach((line, term) => termAt.fill(term, start, (start += line.length + 2)));
  return { text, termAt };
}

export function openIndex(data: SearchData): SearchIndex {
  const { spellings, text, ayahStarts } = data;

  const ayahAt = new Uint16Array(text.length);
  ayahStarts.forEach((start, ayah) => ayahAt.fill(ayah, start, ayahStarts[ayah + 1]));

  const firstPosition = new Int32Array(spellings.length).fill(NOWHERE);
  const nextPosition = new Int32Array(text.length);
  for (let position = text.length - 1; position >= 0; position--) {
    const term = text[position] ?? 0;
    nextPosition[position] = firstPosition[term] ?? NOWHERE;
    firstPosition[term] = position;
  }

  const standard = spellings.map((all) => all[0] ?? '');
  return {
    ...data,
    standardSpellings: new Set(standard),
    standard: lexiconOf(standard),
    other: lexiconOf(spellings.map((all) => (all.length > 1 ? all.slice(1).join('\n ') : ''))),
    ayahAt,
    firstPosition,
    nextPosition,
  };
}

/** Visits each place where the term occurs within the scope. */
export function forEachPosition(index: SearchIndex, scope: Scope, term: Term, visit: (position: Position) => void) {
  const { ayahAt, firstPosition, nextPosition } = index;
  for (let at = firstPosition[term] ?? NOWHERE; at !== NOWHERE; at = nextPosition[at] ?? NOWHERE) {
    if (scope[ayahAt[at] ?? 0]) visit(at);
  }
}
