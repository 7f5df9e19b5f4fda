import { createStore } from 'zustand/vanilla';
import type { AyahId } from '../structure';
import type { Flow } from '../typeset/flows';
import { ayahOfWord, firstWordOf, type WordId } from '../typeset/mushaf';
import {
  bottomOf,
  endWithin,
  holdsWord,
  lineOfWord,
  pinAtOffset,
  pinAtWord,
  rowsBetween,
  startWithin,
  type PlacedRow,
  type Strip,
} from './strip';

// Room kept to scroll into, above and below: some fifty pages. It is renewed at rest, long before it runs out.
const RUNWAY = 60_000;
const END_LOOKAHEAD = 8_000;
// On opening, a start further up than this is only estimated, since finding it lays out every page between.
const EXACT_START_WITHIN = 16_000;
const TOP_MARGIN = 8;
/** Lets the last line clear the reader's controls. */
const END_MARGIN = 72;

interface ScrollerState {
  flow: Flow;
  rows: PlacedRow[];
  contentHeight: number;
  /** Where the scroll view must be put for these rows to show. A new object each time it must move. */
  jump: { offset: number };
}

interface ScrollerOptions {
  flow: Flow;
  word: WordId;
  viewportHeight: number;
  onPlace(word: WordId, atEnd: boolean): void;
}

/**
 * Decides which rows a scroll view draws and where the reader's place is.
 * The place is the word that was arrived at while that stays on screen, and after that the one at the top.
 */
export function createScroller({ flow, word, viewportHeight, onPlace }: ScrollerOptions) {
  let strip: Strip = { flow, block: 0, top: 0 };
  let viewport = viewportHeight;
  let offset = 0;
  let place = word;
  let held = true;
  // Only the screen is drawn at first and while the size is changing; the rows around it follow at rest.
  let drawsAhead = false;
  let jump = { offset };

  const visibleRows = () =>
    rowsBetween(strip, offset, offset + viewport).filter(({ row, top }) => top + row.height / 2 >= offset);

  function contentHeight() {
    const end = endWithin(strip, offset + (drawsAhead ? END_LOOKAHEAD : 2 * viewport));
    return end === undefined ? (Math.floor(offset / RUNWAY) + 2) * RUNWAY : end + END_MARGIN;
  }

  const withinContent = (wanted: number) => Math.max(0, Math.min(wanted, contentHeight() - viewport));

  function snapshot(): ScrollerState {
    const ahead = drawsAhead ? viewport * 0.75 : 0;
    return {
      flow: strip.flow,
      rows: rowsBetween(strip, offset - ahead, offset + viewport + ahead),
      contentHeight: contentHeight(),
      jump,
    };
  }

  /** Shifts every offset alike, so that the runway, or else the Quran's start, begins at zero. */
  function rebase(start: number | undefined) {
    const shift = TOP_MARGIN - (start ?? offset - RUNWAY);
    strip = { ...strip, top: strip.top + shift };
    offset += shift;
    offset = withinContent(offset);
    jump = { offset };
  }

  /** The offset that puts a word's line at the top, under its surah's heading if it has one. */
  function offsetShowing(target: WordId): number {
    const pinned = pinAtWord(strip, target);
    const opensBlock = pinned.flow.rowsOf(pinned.block)[0]?.word === target;
    return (opensBlock ? pinned.top : lineOfWord(pinned, target).top) - TOP_MARGIN;
  }

  function openAt(target: WordId) {
    strip = { flow: strip.flow, block: strip.flow.blockOf(target), top: 0 };
    offset = offsetShowing(target);
    place = target;
    held = true;
    const above = strip.flow.roughHeightAbove(strip.block);
    rebase(above < EXACT_START_WITHIN ? startWithin(strip, offset - RUNWAY) : Math.max(-above, offset - RUNWAY));
  }

  openAt(word);
  const store = createStore<ScrollerState>(snapshot);

  function publish() {
    const next = snapshot();
    const last = store.getState();
    const sameRows =
      next.rows.length === last.rows.length &&
      next.rows.every(({ row, top }, at) => row === last.rows[at]?.row && top === last.rows[at].top);
    if (!sameRows || next.contentHeight !== last.contentHeight || next.jump !== last.jump) store.setState(next);
  }

  /** The top row's first word, or an ayah that begins in that row. */
  function wordAtTop(): WordId {
    const row = visibleRows()[0]?.row;
    if (row?.kind !== 'line') return row?.word ?? place;
    const { mushaf } = strip.flow.typesetting;
    const ayahStart = firstWordOf(mushaf, ayahOfWord(mushaf, row.line.from - 1) + 1);
    return row.line.from > 0 && ayahStart < row.line.to ? ayahStart : row.line.from;
  }

  /** The first word of an ayah that is on screen, if any is. */
  function visibleWordOf(ayah: AyahId): WordId | undefined {
    const { mushaf } = strip.flow.typesetting;
    const from = firstWordOf(mushaf, ayah);
    const to = firstWordOf(mushaf, ayah + 1);
    const row = visibleRows().find(({ row }) =>
      row.kind === 'line' ? row.line.from < to && row.line.to > from : row.word === from,
    )?.row;
    return row && Math.max(from, row.word);
  }

  function hold(target: WordId) {
    place = target;
    held = true;
    strip = pinAtWord(strip, place);
    onPlace(place, false);
  }

  const isAt = (other: number) => Math.abs(other - offset) < 1;

  function scrolledTo(newOffset: number) {
    const moved = !isAt(newOffset);
    offset = newOffset;
    if (!moved) return;
    drawsAhead = true;
    strip = pinAtOffset(strip, offset);
    held &&= visibleRows().some(({ row }) => holdsWord(row, place));
    if (!held) place = wordAtTop();
    strip = pinAtWord(strip, place);
    publish();
    onPlace(place, !held && offset + viewport >= store.getState().contentHeight - END_MARGIN);
  }

  return {
    store,
    scrolledTo,

    /** Moves at once, since the next key can come before the view has reported this one. */
    stepBy(distance: number) {
      const target = withinContent(offset + distance);
      if (isAt(target)) return;
      jump = { offset: target };
      scrolledTo(target);
    },

    /** Nothing is moving and no finger is down, so the offset may be changed unseen. */
    rested() {
      drawsAhead = true;
      const start = startWithin(strip, offset - RUNWAY);
      // Estimates and unmeasured notes make a distant start inexact, which matters only as it comes near.
      const misplaced =
        start === undefined ? offset < RUNWAY / 2 : Math.abs(start - TOP_MARGIN) > Math.max(1, (offset - start) / 10);
      if (misplaced) rebase(start);
      publish();
    },

    /** Lays the text out anew with the place's line where it was. The offset stays, so this is safe under a finger. */
    reflow(newFlow: Flow) {
      if (newFlow === strip.flow) return;
      const pinned = { flow: newFlow, block: newFlow.blockOf(place), top: 0 };
      const line = lineOfWord(pinned, place);
      const wasAtTop = offsetShowing(place) >= offset - 1 && offsetShowing(place) <= offset + TOP_MARGIN;
      const onScreen = Math.max(
        0,
        Math.min(lineOfWord(strip, place).top - offset, viewport - END_MARGIN - line.row.height),
      );
      strip = pinned;
      strip = { ...pinned, top: wasAtTop ? offset - offsetShowing(place) : offset + onScreen - line.top };
      held = true;
      drawsAhead = false;
      publish();
    },

    resize(height: number) {
      viewport = height;
      publish();
    },

    /** A row's height has changed. The place's own block stays where it is. */
    remeasured: publish,

    /** Makes an ayah the place, if it is on screen. */
    holdAyah(ayah: AyahId) {
      const visible = visibleWordOf(ayah);
      if (visible !== undefined) hold(visible);
    },

    isOnScreen: (ayah: AyahId) => visibleWordOf(ayah) !== undefined,

    /** Brings an ayah into view. With `glide`, returns the offset to animate to, if it is near enough for that. */
    reveal(ayah: AyahId, glide: boolean): number | undefined {
      const { mushaf } = strip.flow.typesetting;
      const first = firstWordOf(mushaf, ayah);
      if (Math.abs(strip.flow.blockOf(first) - strip.block) <= 8) {
        const last = lineOfWord(strip, firstWordOf(mushaf, ayah + 1) - 1);
        if (lineOfWord(strip, first).top >= offset && bottomOf(last) <= offset + viewport - END_MARGIN)
          return void hold(first);
        if (glide) return offsetShowing(first);
      }
      openAt(first);
      publish();
      onPlace(place, false);
      return undefined;
    },
  };
}

export type Scroller = ReturnType<typeof createScroller>;
