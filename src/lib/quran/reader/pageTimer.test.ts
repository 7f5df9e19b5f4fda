import { createPageTimer } from './pageTimer';

test('a page counts when it is left after ten seconds, not counting time away', () => {
  const read = [];
  const timer = createPageTimer((page) => read.push(page));
  timer.resume(0);
  timer.show([1], 0);
  timer.show([2], 10_000);
  timer.show([3], 19_999);
  timer.pause(24_000);
  timer.resume(90_000);
  timer.show([4], 91_000);
  timer.pause(101_000);
  expect(read).toEqual([1, 4]);
});
