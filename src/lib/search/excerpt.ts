import type { Hit } from './search';

/** Neighbouring words of an ayah that are drawn alike, or the place of words left out. */
export interface Piece {
  kind: 'plain' | 'marked' | 'gap';
  words: string[];
}

const USUAL_LENGTH = 14;
const LONGEST_MATCH = 28;
const LEAST_CONTEXT = 2;
const MOST_OTHER_MATCHES = 4;
/** Leaving out fewer words than this saves no room. */
const SHORTEST_GAP = 3;

/** Which words to show: the best match with words on both sides, and a little around the first few others. */
function keptWords(count: number, { words: marked, focus }: Pick<Hit, 'words' | 'focus'>): boolean[] {
  const kept = new Array<boolean>(count).fill(false);
  let end = focus + 1;
  while (marked.includes(end)) end++;

  const length = Math.max(USUAL_LENGTH, Math.min(end - focus, LONGEST_MATCH) + 2 * LEAST_CONTEXT);
  const before = Math.max(LEAST_CONTEXT, Math.floor((length - (end - focus)) / 2));
  const start = Math.max(0, Math.min(focus - before, count - length));
  kept.fill(true, start, start + length);

  const others = marked.filter((at) => !kept[at] && (at < focus || at >= end)).slice(0, MOST_OTHER_MATCHES);
  for (const at of others) kept.fill(true, Math.max(0, at - LEAST_CONTEXT), at + LEAST_CONTEXT + 1);
  return kept;
}

/** An ayah trimmed around its match. Pieces are whole words, so that no letter loses its join. */
export function excerptOf(words: readonly string[], hit: Pick<Hit, 'words' | 'focus'>): Piece[] {
  const kept = keptWords(words.length, hit);
  for (let from = kept.indexOf(false), to = 0; from >= 0; from = kept.indexOf(false, to)) {
    to = kept.includes(true, from) ? kept.indexOf(true, from) : kept.length;
    if (to - from < SHORTEST_GAP) kept.fill(true, from, to);
  }

  const pieces: Piece[] = [];
  words.forEach((word, at) => {
    const kind = !kept[at] ? 'gap' : hit.words.includes(at) ? 'marked' : 'plain';
    const last = pieces.at(-1);
    if (last?.kind === kind) last.words.push(word);
    else pieces.push({ kind, words: [word] });
  });
  return pieces;
}
