import type { Term } from './searchIndex';
import { HAMZA } from './spelling';
import { descend, ROOT, type Trie } from './trie';

/** A query with its spaces taken out, since words may be run together or split. */
export interface Letters {
  text: string;
  /** The offsets at which a typed word starts or ends. */
  breaks: ReadonlySet<number>;
}

/** A word of the Quran can be read from the query up to `end`, if this many slips are forgiven. */
export interface Reading {
  end: number;
  slips: number;
}

const PARTICLES = ['', 'ال', 'ب', 'بال', 'ك', 'كال', 'ل', 'لل', 'س', 'يا'];
const PREFIXES = ['', 'و', 'ف'].flatMap((conjunction) => PARTICLES.map((particle) => conjunction + particle)).slice(1);
const SUFFIXES = ['ا', 'ه', 'ها', 'هما', 'هم', 'هن', 'ك', 'كما', 'كم', 'نا', 'ي'];
// These turn too many near misses into unrelated words, so they follow only a stem that has no slip.
const PLURAL_ENDINGS = ['ون', 'ين', 'ات'];
const ALL_ENDINGS = [...SUFFIXES, ...PLURAL_ENDINGS];
const SHORTEST_STEM = 3;

const WEAK: Record<string, boolean> = { ا: true, و: true, ي: true, [HAMZA]: true };
/** Letters that stand for each other at the end of a word. */
const FINAL_TWIN: Record<string, string> = { ا: 'ي', ي: 'ا', ت: 'ه', ه: 'ت' };

export function lettersOf(words: readonly string[]): Letters {
  let length = 0;
  return { text: words.join(''), breaks: new Set([0, ...words.map((word) => (length += word.length))]) };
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
export function readingsFrom(trie: Trie, { text, breaks }: Letters, start: number, allowed: number) {
  const { letters, firstChild, firstValue, values } = trie;
  const readings = new Map<Term, Reading[]>();

  function accept(node: number, end: number, slips: number) {
    for (let at = firstValue[node] ?? 0; at < (firstValue[node + 1] ?? 0); at++) {
      const term = values[at] ?? 0;
      const known = readings.get(term);
      if (known) keepClosest(known, end, slips);
      else readings.set(term, [{ end, slips }]);
    }
  }

  function acceptWithSuffixes(node: number, slips: number) {
    for (const suffix of slips === 0 ? ALL_ENDINGS : SUFFIXES) {
      const longer = descend(trie, node, suffix);
      if (longer !== undefined) accept(longer, text.length, slips);
    }
  }

  function walk(node: number, at: number, slips: number, prefixed: boolean) {
    // Affixes go only on words as they were typed, or nearly any two neighbours could be pieced into a match.
    const mayEnd = at > start && (!prefixed || breaks.has(at));
    if (mayEnd) accept(node, at, slips);
    if (at === text.length && at - start >= SHORTEST_STEM && breaks.has(start)) acceptWithSuffixes(node, slips);

    const typed = text[at] ?? '';
    const maySlip = slips < allowed;
    const typedIsWeak = WEAK[typed] === true;
    const lastChild = firstChild[node + 1] ?? 0;
    for (let child = firstChild[node] ?? 0; child < lastChild; child++) {
      const written = letters[child] ?? '';
      if (written === typed) walk(child, at + 1, slips, prefixed);
      else if (WEAK[written]) {
        if (typedIsWeak && (written === HAMZA || typed === HAMZA)) {
          if (written === 'ا' || typed === 'ا') walk(child, at + 1, slips, prefixed);
          else if (maySlip && at > start) walk(child, at + 1, slips + 1, prefixed);
        }
        if (maySlip) walk(child, at, slips + 1, prefixed);
      } else if (maySlip && written === 'ل' && letters[node] === 'ل') walk(child, at, slips + 1, prefixed);
    }
    if (!maySlip) return;

    if (typedIsWeak || (typed === 'ل' && text[at - 1] === 'ل')) walk(node, at + 1, slips + 1, prefixed);
    const twin = FINAL_TWIN[typed];
    const ending = twin && breaks.has(at + 1) ? descend(trie, node, twin) : undefined;
    if (ending !== undefined) accept(ending, at + 1, slips + 1);
  }

  walk(ROOT, start, 0, false);
  for (const prefix of start === 0 ? PREFIXES : []) {
    const node = descend(trie, ROOT, prefix);
    if (node !== undefined) walk(node, start, 0, true);
  }
  return readings;
}
