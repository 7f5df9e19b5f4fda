import { flowingText } from '../typeset/flows';
import { placeWords } from '../typeset/line';
import type { Mushaf } from '../typeset/mushaf';
import { createScroller } from './scroller';

/** Sets one screen and discards it. A browser compiles code when it first runs, which would hold up the first opening. */
export function rehearseOpening(mushaf: Mushaf): void {
  const typesetting = { mushaf, fontSize: 26, width: 360 };
  const { store } = createScroller({
    flow: flowingText(typesetting),
    word: mushaf.widths.length >> 1,
    viewportHeight: 800,
    onPlace: () => undefined,
  });
  for (const { row } of store.getState().rows) if (row.kind === 'line') placeWords(typesetting, row.line);
}
