/**
 * A letter tree, flattened level by level so that it ships as JSON and needs no building on the phone.
 * Node 0 is the root. The children of node `n`, and the values of the word that ends there, are the ranges
 * from entry `n` up to entry `n + 1` of `firstChild` and of `firstValue`.
 */
export interface Trie {
  /** The letter that leads to each node. */
  letters: string;
  firstChild: number[];
  firstValue: number[];
  values: number[];
}

export const ROOT = 0;

interface Branch {
  letter: string;
  children: Map<string, Branch>;
  values: Set<number>;
}

const newBranch = (letter: string): Branch => ({ letter, children: new Map(), values: new Set() });

export function buildTrie(entries: Iterable<readonly [word: string, value: number]>): Trie {
  const root = newBranch(' ');
  for (const [word, value] of entries) {
    let branch = root;
    for (const letter of word) {
      const child = branch.children.get(letter) ?? newBranch(letter);
      branch.children.set(letter, child);
      branch = child;
    }
    branch.values.add(value);
  }

  const trie: Trie = { letters: '', firstChild: [1], firstValue: [0], values: [] };
  const queue = [root];
  for (const { letter, children, values } of queue) {
    trie.letters += letter;
    trie.firstChild.push(queue.push(...children.values()));
    trie.firstValue.push(trie.values.push(...values));
  }
  return trie;
}

/** The node that `letters` lead to from `node`, if any word goes that way. */
export function descend(trie: Trie, node: number, letters: string): number | undefined {
  let reached = node;
  for (let at = 0; at < letters.length; at++) {
    const end = trie.firstChild[reached + 1] ?? 0;
    let child = trie.firstChild[reached] ?? 0;
    while (child < end && trie.letters[child] !== letters[at]) child++;
    if (child === end) return undefined;
    reached = child;
  }
  return reached;
}
