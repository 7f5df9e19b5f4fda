/** A letter tree, flattened level by level so that it ships as JSON and needs no building on the phone. */
export interface Trie {
  /** For each node, a bit for every letter that leads on from it. */
  branches: number[];
  /** A node's children follow each other from here, in the order of their bits. */
  firstChild: number[];
  /** The values of the word that ends at node `n` run from entry `n` up to entry `n + 1`. */
  firstValue: number[];
  values: number[];
}

export const ROOT = 0;

/** Every letter of folded Arabic. The weak ones are tried most, so they have the bits that are quickest to count. */
const ALPHABET = 'اويءلمنهكبتفرسعقدحجذخشصضزثطغظ';
const BITS = new Map([...ALPHABET].map((letter, at) => [letter, 1 << at]));

export const bitOf = (letter: string): number => BITS.get(letter) ?? 0;
export const bitsOf = (word: string): number[] => [...word].map(bitOf);

interface Branch {
  children: Map<number, Branch>;
  values: Set<number>;
}

const newBranch = (): Branch => ({ children: new Map(), values: new Set() });

export function buildTrie(entries: Iterable<readonly [word: string, value: number]>): Trie {
  const root = newBranch();
  for (const [word, value] of entries) {
    let branch = root;
    for (const bit of bitsOf(word)) {
      const child = branch.children.get(bit) ?? newBranch();
      branch.children.set(bit, child);
      branch = child;
    }
    branch.values.add(value);
  }

  const trie: Trie = { branches: [], firstChild: [], firstValue: [0], values: [] };
  const queue = [root];
  for (const { children, values } of queue) {
    const ordered = [...children].sort(([a], [b]) => a - b);
    trie.branches.push(ordered.reduce((bits, [bit]) => bits | bit, 0));
    trie.firstChild.push(queue.length);
    trie.firstValue.push(trie.values.push(...values));
    queue.push(...ordered.map(([, child]) => child));
  }
  return trie;
}

/** Where the letter with this bit leads. The node must have that branch. */
export function childOf(trie: Trie, node: number, bit: number): number {
  let child = trie.firstChild[node] ?? 0;
  for (let earlier = (trie.branches[node] ?? 0) & (bit - 1); earlier !== 0; earlier &= earlier - 1) child++;
  return child;
}

/** The node that these letters lead to, if any word goes that way. */
export function descend(trie: Trie, node: number, bits: readonly number[]): number | undefined {
  let reached = node;
  for (let at = 0; at < bits.length; at++) {
    const bit = bits[at] ?? 0;
    if (!((trie.branches[reached] ?? 0) & bit)) return undefined;
    reached = childOf(trie, reached, bit);
  }
  return reached;
}
