import fc from 'fast-check';
import { adhkarLog, countDhikr, countsIn, nextUnfinished, setCounts } from './adhkarLog';

const chapter = { number: 26, adhkar: [{ target: 3 }, { target: 1 }, { target: 33 }] };
const countsOn = (date) => countsIn(adhkarLog.get(date), chapter);

beforeAll(() => adhkarLog.month('2027-01').load());

test('each counter holds its taps up to its target, on its own date', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2), { maxLength: 150, size: 'max' }), (taps) => {
      setCounts('2027-01-06', chapter, []);
      for (const place of taps) countDhikr('2027-01-06', chapter, place);
      const tapsOn = (place) => taps.filter((tap) => tap === place).length;
      expect(countsOn('2027-01-06')).toEqual([Math.min(3, tapsOn(0)), Math.min(1, tapsOn(1)), Math.min(33, tapsOn(2))]);
      expect(countsOn('2027-01-07')).toEqual([0, 0, 0]);
    }),
  );
});

test.each([
  [[3, 0, 0], 0, 1],
  [[3, 1, 0], 0, 2],
  [[0, 1, 0], 1, 2],
  [[0, 1, 33], 2, 0],
  [[3, 1, 33], 2, undefined],
])('with counts %j, after %i comes %s', (counts, place, next) => {
  expect(nextUnfinished({ 26: counts }, chapter, place)).toBe(next);
});
