import { goalHistory, goalsOn, setGoal } from './goals';

beforeEach(async () => {
  await goalHistory.load();
  goalHistory.update(() => ({}));
});

const on = (date) => goalsOn(goalHistory.get(), date);

test('a change holds from its day on, and leaves past days and other goals alone', () => {
  setGoal('2027-01-03', 'pages', 10);
  setGoal('2027-01-06', 'tasbih', 500);
  expect(on('2027-01-02')).toEqual({ prayers: 5, pages: 4, tasbih: 100 });
  expect(on('2027-01-05')).toEqual({ prayers: 5, pages: 10, tasbih: 100 });
  expect(on('2030-01-01')).toEqual({ prayers: 5, pages: 10, tasbih: 500 });
});

test('a change made after the date has gone back still holds the next day', () => {
  setGoal('2027-01-07', 'pages', 10);
  setGoal('2027-01-06', 'pages', 20);
  expect(on('2027-01-07').pages).toBe(20);
});

test.each([
  ['pages', 604],
  ['prayers', 5],
  ['tasbih', 100_000],
])('%s run from 1 to %i', (kind, highest) => {
  const accepts = (goal) => goalHistory.schema.safeParse({ '2027-01-06': { ...on(''), [kind]: goal } }).success;
  expect([0, 1, 1.5, highest, highest + 1].map(accepts)).toEqual([false, true, false, true, false]);
});
