import { itemAt } from '@/lib/content/itemAt';
import type { Measurements, WordId } from './mushaf';

/** A gap may shrink to this share of a space. */
export const TIGHTEST_GAP = 0.6;

// Shrinking is felt sooner than stretching, and a last line of one word looks stranded.
const SHRINK_WEIGHT = 4;
const STRANDED_WORD_COST = 0.05;

/**
 * Where each line of the words `from` to `to` ends, chosen so that gaps are as even as they can be over the whole
 * paragraph. `measure` is the line's width, in the widths' units.
 */
export function breakLines(
  { widths, space }: Measurements,
  from: WordId,
  to: WordId,
  measure: number,
  fillLastLine: boolean,
): WordId[] {
  const count = to - from;
  const leastCost = new Float64Array(count + 1);
  const lineEnd = new Int32Array(count + 1);

  for (let start = count - 1; start >= 0; start--) {
    let best = Infinity;
    let ink = 0;
    for (let end = start + 1; end <= count; end++) {
      ink += widths[from + end - 1] ?? 0;
      const gaps = end - start - 1;
      if (gaps > 0 && ink + gaps * space * TIGHTEST_GAP > measure) break;

      // In spaces. A lone word counts as having one gap as wide as the room it leaves.
      const stretch = (measure - ink) / (gaps || 0.5) / space - 1;
      let cost = stretch < 0 ? SHRINK_WEIGHT * stretch * stretch : stretch * stretch * stretch;
      if (end === count && !fillLastLine && stretch >= 0) cost = gaps === 0 ? STRANDED_WORD_COST : 0;

      const total = cost * (gaps || 1) + (leastCost[end] ?? 0);
      if (total < best) {
        best = total;
        lineEnd[start] = end;
      }
    }
    leastCost[start] = best;
  }

  const ends: WordId[] = [];
  for (let end = 0; end < count;) {
    end = itemAt(lineEnd, end);
    ends.push(from + end);
  }
  return ends;
}
