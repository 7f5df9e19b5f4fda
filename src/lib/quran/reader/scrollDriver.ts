import type { Scroller } from './scroller';

const REST_AFTER_MS = 140;
const JUMP_ARRIVES_WITHIN_MS = 400;
const JUMP_TOLERANCE = 200;

/** Stands between a scroll view's raw events and the scroller: drops stale offsets and tells when all is at rest. */
export function createScrollDriver(scroller: Scroller) {
  let offset = scroller.store.getState().jump.offset;
  let awaitedOffset: number | undefined;
  let touching = false;
  let moving = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function rest() {
    // A jump that never arrived was overtaken by the user, whose offset then stands.
    if (awaitedOffset !== undefined) scroller.scrolledTo(offset);
    awaitedOffset = undefined;
    moving = false;
    if (!touching) scroller.rested();
  }

  function restLater() {
    clearTimeout(timer);
    timer = setTimeout(rest, awaitedOffset === undefined ? REST_AFTER_MS : JUMP_ARRIVES_WITHIN_MS);
  }

  return {
    restLater,
    stop: () => clearTimeout(timer),
    isBusy: () => touching || moving,

    /** On a phone, events from before a jump can still arrive after it. They must not move the place. */
    jumpingTo(target: number) {
      offset = awaitedOffset = target;
      restLater();
    },

    scrolled(newOffset: number) {
      const isStale = awaitedOffset !== undefined && Math.abs(newOffset - awaitedOffset) > JUMP_TOLERANCE;
      offset = newOffset;
      if (isStale) return;
      moving = awaitedOffset === undefined;
      awaitedOffset = undefined;
      scroller.scrolledTo(newOffset);
      restLater();
    },

    /** Where the view should be, if it has not yet been seen there. */
    awaitedOffset: () => awaitedOffset,

    setTouching(down: boolean) {
      touching = down;
      if (!down) restLater();
    },
  };
}
