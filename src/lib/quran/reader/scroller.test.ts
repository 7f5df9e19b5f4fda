import fc from 'fast-check';
import { idOf } from '../structure';
import { flowingText } from '../typeset/flows';
import { measuredMushaf } from '../typeset/loadMushaf';
import { firstWordOf } from '../typeset/mushaf';
import { createScrollDriver } from './scrollDriver';
import { createScroller } from './scroller';

jest.mock('@/lib/device/fonts', () => ({ loadQuranFont: async () => undefined }));

const VIEWPORT = 700;
const LAST_WORD = 77_429;
let mushaf;
beforeAll(async () => (mushaf = await measuredMushaf.load()));

const flowAt = (fontSize) => flowingText({ mushaf, fontSize, width: 358 });
const wordAt = (surah, ayah) => firstWordOf(mushaf, idOf({ surah, ayah }));

/** A scroller over a scroll view that obeys its jumps and stops at the content's ends. */
function openAt(word, fontSize = 26) {
  const view = { place: word };
  const scroller = createScroller({
    flow: flowAt(fontSize),
    word,
    viewportHeight: VIEWPORT,
    onPlace: (place) => (view.place = place),
  });
  view.offset = scroller.store.getState().jump.offset;
  scroller.store.subscribe(({ jump }, before) => jump !== before.jump && (view.offset = jump.offset));
  const onScreen = () =>
    scroller.store
      .getState()
      .rows.map(({ row, top }) => ({ ...row, y: top - view.offset }))
      .filter(({ y, height }) => y + height > 0 && y < VIEWPORT);
  return Object.assign(view, {
    scroller,
    onScreen,
    shows: (word) => onScreen().some(({ line }) => line?.from <= word && word < line.to),
    scrollBy(distance) {
      const end = scroller.store.getState().contentHeight - VIEWPORT;
      scroller.scrolledTo((view.offset = Math.max(0, Math.min(end, view.offset + distance))));
    },
  });
}

const fontSizes = fc.integer({ min: 18, max: 40 });
const words = fc.oneof(fc.nat(LAST_WORD), fc.nat(600), fc.integer({ min: LAST_WORD - 600, max: LAST_WORD }));

test('any word opens on screen, and stays there as the place through changes of size', () => {
  fc.assert(
    fc.property(words, fontSizes, fc.array(fontSizes, { maxLength: 3 }), (word, first, later) => {
      const view = openAt(word, first);
      expect(view.shows(word)).toBe(true);
      for (const fontSize of later) {
        view.scroller.reflow(flowAt(fontSize));
        expect(view.shows(word)).toBe(true);
        view.scroller.rested();
        expect(view.shows(word)).toBe(true);
      }
      expect(view.place).toBe(word);
    }),
    { seed: 4, numRuns: 120 },
  );
});

test('however it is scrolled, the screen holds consecutive words with no gap, and coming to rest moves nothing', () => {
  fc.assert(
    fc.property(
      words,
      fontSizes,
      fc.array(fc.integer({ min: -9000, max: 9000 }), { maxLength: 8 }),
      (word, fontSize, flings) => {
        const view = openAt(word, fontSize);
        for (const distance of flings) {
          view.scrollBy(distance);
          const rows = view.onScreen();
          const lines = rows.flatMap(({ line }) => line ?? []);
          expect(rows.slice(1).map(({ y }) => y)).toEqual(rows.slice(0, -1).map(({ y, height }) => y + height));
          expect(lines.slice(1).map(({ from }) => from)).toEqual(lines.slice(0, -1).map(({ to }) => to));
          if (lines[0].from > 0) expect(rows[0].y).toBeLessThanOrEqual(0);
          if (lines.at(-1).to <= LAST_WORD) expect(rows.at(-1).y + rows.at(-1).height).toBeGreaterThanOrEqual(VIEWPORT);
          expect(view.shows(view.place)).toBe(true);

          view.scroller.rested();
          expect(view.onScreen()).toEqual(rows);
        }
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});

test('opening lays out only what is near, and estimates the start well enough that the view need not jump', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4500, max: 16_000 }), fontSizes, (word, fontSize) => {
      const flow = flowAt(fontSize);
      const rowsOf = jest.spyOn(flow, 'rowsOf');
      const scroller = createScroller({ flow, word, viewportHeight: VIEWPORT, onPlace: () => undefined });
      expect(new Set(rowsOf.mock.calls.flat()).size).toBeLessThanOrEqual(6);

      const { jump } = scroller.store.getState();
      scroller.rested();
      expect(scroller.store.getState().jump).toBe(jump);
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('scrolling reaches the first and the last word from the middle', () => {
  const view = openAt(wordAt(18, 10), 18);
  for (const [distance, word] of [
    [-8000, 0],
    [8000, LAST_WORD],
  ]) {
    for (let fling = 0; fling < 80; fling++) {
      view.scrollBy(distance);
      view.scroller.rested();
    }
    expect(view.shows(word)).toBe(true);
  }
});

test('steps that the view has not yet reported land where scrolling the same way does, also at either end', () => {
  fc.assert(
    fc.property(words, fc.array(fc.constantFrom(-547, -51, 51, 547), { maxLength: 12 }), (word, steps) => {
      const [stepped, scrolled] = [openAt(word), openAt(word)];
      for (const distance of steps) {
        stepped.scroller.stepBy(distance);
        scrolled.scrollBy(distance);
      }
      expect([stepped.offset, stepped.place]).toEqual([scrolled.offset, scrolled.place]);
    }),
    { seed: 6, numRuns: 60 },
  );
});

describe('the driver', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('ignores offsets from before a jump', () => {
    const view = openAt(wordAt(18, 10));
    const driver = createScrollDriver(view.scroller);
    driver.jumpingTo(view.offset);
    driver.scrolled(0);
    driver.scrolled(view.offset);
    jest.runAllTimers();
    expect(view.place).toBe(wordAt(18, 10));
  });

  test('never moves the offset under a finger', () => {
    const view = openAt(wordAt(18, 10));
    const driver = createScrollDriver(view.scroller);
    driver.setTouching(true);
    driver.scrolled((view.offset = 1000));
    jest.runAllTimers();
    expect(view.offset).toBe(1000);

    driver.setTouching(false);
    jest.runAllTimers();
    expect(view.offset).toBeGreaterThan(30_000);
  });
});
