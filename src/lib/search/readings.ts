import type { Term } from './searchIndex';
import { HAMZA } from './spelling';
import { bitOf, bitsOf, childOf, descend, ROOT, type Trie } from './trie';

/** A query with its spaces taken out, since words may be run together or split. */
interface Letters {
  bits: readonly number[];
  /** True at each offset where a typed word starts or ends. */
  breaks: readonly boolean[];
}

/** A word of the Quran can be read from the query up to `end`, if this many slips are forgiven. */
export interface Reading {
  end: number;
  slips: number;
}

const PARTICLES = ['', 'ال', 'ب', 'بال', 'ك', 'كال', 'ل', 'لل', 'س', 'يا'];
const PREFIXES = ['', 'و', 'ف']
  .flatMap((conjunction) => PARTICLES.map((particle) => conjunction + particle))
  .filter(Boolean)
  .map(bitsOf);
const SUFFIXES = ['ا', 'ه', 'ها', 'هما', 'هم', 'هن', 'ك', 'كما', 'كم', 'نا', 'ي'].map(bitsOf);
// Plural endings turn too many near misses into unrelated words, so they follow only a stem that has no slip.
const SUFFIXES_AND_PLURALS = [...SUFFIXES, ...['ون', 'ين', 'ات'].map(bitsOf)];
const SHORTEST_STEM = 3;

const [ALIF, LAM, HAMZA_BIT] = [bitOf('ا'), bitOf('ل'), bitOf(HAMZA)];
const WAW_OR_YA = bitOf('و') | bitOf('ي');
const WEAK = ALIF | WAW_OR_YA | HAMZA_BIT;
/** Letters that stand for each other at the end of a word. */
const FINAL_TWINS = [ALIF | bitOf('ي'), bitOf('ت') | bitOf('ه')];

export function lettersOf(words: readonly string[]): Letters {
  const breaks = words.flatMap((word) => [...word].map((_, at) => at === 0));
  return { bits: bitsOf(words.join('')), breaks: [...breaks, true] };
}

/** Adds a reading, unless one that ends at the same place is as close. */
export function keepClosest(readings: Reading[], end: number, slips: number) {
  const same = readings.find((reading) => reading.end === end);
  if (same) same.slips = Math.min(same.slips, slips);
  else readings.push({ end, slips });
}

/**
 * Every term that can be read from the query at `start`. A slip is a long vowel or hamza added or left out,
 * a hamza for و or ي, a doubled or single ل, or a final twin. The query's two ends may lack a prefix or a suffix.
 */
export function readingsFrom(trie: Trie, { bits, breaks }: Letters, start: number, allowed: number) {
  const { branches, firstValue, values } = trie;
  const readings = new Map<Term, Reading[]>();
  // Affixes go only on words as they were typed, or nearly any two neighbours could be pieced into a match.
  let prefixed = false;
  const takesSuffix = breaks[start] && bits.length - start >= SHORTEST_STEM;

  function accept(node: number, end: number, slips: number) {
    for (let at = firstValue[node] ?? 0; at < (firstValue[node + 1] ?? 0); at++) {
      const term = values[at] ?? 0;
      const known = readings.get(term);
      if (known) keepClosest(known, end, slips);
      else readings.set(term, [{ end, slips }]);
    }
  }

  function acceptWithSuffixes(node: number, slips: number) {
    for (const suffix of slips === 0 ? SUFFIXES_AND_PLURALS : SUFFIXES) {
      const longer = descend(trie, node, suffix);
      if (longer !== undefined) accept(longer, bits.length, slips);
    }
  }

  /** Takes each branch of `node` that is among the `choices`. */
  function take(node: number, choices: number, at: number, slips: number) {
    for (let rest = choices; rest !== 0; rest &= rest - 1) walk(childOf(trie, node, rest & -rest), at, slips);
  }

  function walk(node: number, at: number, slips: number) {
    if (firstValue[node] !== firstValue[node + 1] && at > start && (!prefixed || breaks[at])) accept(node, at, slips);
    const onward = branches[node] ?? 0;
    const typed = bits[at] ?? 0;
    if (typed === 0 && onward !== 0 && takesSuffix) acceptWithSuffixes(node, slips);

    const same = onward & (typed === ALIF || typed === HAMZA_BIT ? ALIF | HAMZA_BIT : typed);
    if (same) take(node, same, at + 1, slips);
    if (slips === allowed) return;

    const doubled = bits[at - 1] === LAM ? LAM : 0;
    const leftOut = onward & (WEAK | doubled);
    if (leftOut) take(node, leftOut, at, slips + 1);
    if (typed & (WEAK | doubled)) walk(node, at + 1, slips + 1);

    const seats = typed === HAMZA_BIT ? WAW_OR_YA : typed & WAW_OR_YA ? HAMZA_BIT : 0;
    if (onward & seats && at > start) take(node, onward & seats, at + 1, slips + 1);

    if (!breaks[at + 1]) return;
    const twin = onward & ~typed & (FINAL_TWINS.find((twins) => twins & typed) ?? 0);
    if (twin) accept(childOf(trie, node, twin), at + 1, slips + 1);
  }

  walk(ROOT, start, 0);
  prefixed = true;
  for (const prefix of start === 0 ? PREFIXES : []) {
    const node = descend(trie, ROOT, prefix);
    if (node !== undefined) walk(node, start, 0);
  }
  return readings;
}
