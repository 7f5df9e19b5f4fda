import type { Flow } from '../typeset/flows';
import type { WordId } from '../typeset/mushaf';
import type { Row } from '../typeset/rows';

/**
 * A flow pinned at one block. Every other offset is found by walking out from there, so nothing far away is laid out
 * and a change of size or height elsewhere cannot move what is being read.
 */
export interface Strip {
  flow: Flow;
  block: number;
  /** The offset of that block's top. */
  top: number;
}

export interface PlacedRow {
  row: Row;
  top: number;
}

export const bottomOf = ({ row, top }: PlacedRow): number => top + row.height;

const heightOf = (flow: Flow, block: number) => flow.rowsOf(block).reduce((sum, { height }) => sum + height, 0);

const stepUp = ({ flow, block, top }: Strip): Strip => ({
  flow,
  block: block - 1,
  top: top - heightOf(flow, block - 1),
});
const stepDown = ({ flow, block, top }: Strip): Strip => ({ flow, block: block + 1, top: top + heightOf(flow, block) });

/** The same strip, pinned at the block that holds `offset`, or at the nearest end. */
export function pinAtOffset(strip: Strip, offset: number): Strip {
  let pinned = strip;
  while (pinned.block > 0 && pinned.top > offset) pinned = stepUp(pinned);
  while (pinned.block < strip.flow.blockCount - 1) {
    const next = stepDown(pinned);
    if (next.top > offset) break;
    pinned = next;
  }
  return pinned;
}

/** The same strip, pinned at the block that holds `word`. */
export function pinAtWord(strip: Strip, word: WordId): Strip {
  const block = strip.flow.blockOf(word);
  let pinned = strip;
  while (pinned.block > block) pinned = stepUp(pinned);
  while (pinned.block < block) pinned = stepDown(pinned);
  return pinned;
}

export function stackRows(rows: readonly Row[], firstTop: number): PlacedRow[] {
  let top = firstTop;
  return rows.map((row) => ({ row, top: (top += row.height) - row.height }));
}

const placedRows = ({ flow, block, top }: Strip) => stackRows(flow.rowsOf(block), top);

export function rowsBetween(strip: Strip, from: number, to: number): PlacedRow[] {
  const rows: PlacedRow[] = [];
  for (
    let pinned = pinAtOffset(strip, from);
    pinned.top < to && pinned.block < strip.flow.blockCount;
    pinned = stepDown(pinned)
  ) {
    rows.push(...placedRows(pinned).filter((placed) => bottomOf(placed) > from && placed.top < to));
  }
  return rows;
}

export const holdsWord = (row: Row, word: WordId): boolean =>
  row.kind === 'line' && row.line.from <= word && word < row.line.to;

export function lineOfWord(strip: Strip, word: WordId): PlacedRow {
  const line = placedRows(pinAtWord(strip, word)).find(({ row }) => holdsWord(row, word));
  if (!line) throw new RangeError(`No line holds word ${word}`);
  return line;
}

/** The offset at which the Quran begins, if that is no further up than `limit`. */
export function startWithin(strip: Strip, limit: number): number | undefined {
  const { block, top } = pinAtOffset(strip, limit);
  return block === 0 ? top : undefined;
}

/** The offset at which the Quran ends, if that is about as near as `limit`. */
export function endWithin(strip: Strip, limit: number): number | undefined {
  const last = pinAtOffset(strip, limit);
  return last.block === strip.flow.blockCount - 1 ? stepDown(last).top : undefined;
}
