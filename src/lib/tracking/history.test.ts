import fc from 'fast-check';
import { loadMonth, progressOn, recentTotals, streakUntil } from './history';
import { logPrayer } from './prayerLog';
import { logPageRead } from './readingLog';

const ALL_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
const pages = (count) => ({ pages: Array.from({ length: count }, (_, at) => at + 1) });
const historyOf = (logs) => ({ prayers: {}, reading: {}, tasbih: {}, goals: {}, ...logs });

test('a prayer or a page counts once a day', async () => {
  for (const page of [1, 604, 1]) logPageRead('2027-01-06', page);
  for (const prayer of ['asr', 'fajr', 'asr', 'isha']) logPrayer('2027-01-06', prayer, true);
  logPrayer('2027-01-06', 'isha', false);
  const history = await loadMonth('2027-01');
  expect(history.prayers['2027-01-06']).toEqual(['fajr', 'asr']);
  // Al-Fatiha's 7 ayat, and the last three surahs' 4, 5 and 6.
  expect(history.reading['2027-01-06']).toEqual({ pages: [1, 604], ayahsRead: 22 });
  expect(progressOn(history, '2027-01-06').pages).toEqual({ done: 2, goal: 4 });
});

describe('the streak', () => {
  const inMonth = (days, month) => Object.fromEntries(Object.entries(days).filter(([date]) => date.startsWith(month)));
  const monthsOf = ({ goals = {}, ...logs }) =>
    jest.fn(async (month) =>
      historyOf({
        goals,
        ...Object.fromEntries(Object.entries(logs).map(([name, days]) => [name, inMonth(days, month)])),
      }),
    );
  const logs = {
    prayers: { '2026-12-28': ALL_PRAYERS, '2026-12-29': ['fajr'], '2026-12-30': ALL_PRAYERS },
    reading: { '2026-12-31': pages(4) },
    tasbih: { '2027-01-01': { counts: { tasbih: 60, takbir: 40 } }, '2027-01-02': { counts: {}, kept: 100 } },
  };

  test.each([
    ['2027-01-02', 4],
    ['2027-01-03', 4],
    ['2027-01-04', 0],
    ['2026-12-30', 1],
  ])('on %s is %i, counting any goal met', async (today, days) => {
    expect(await streakUntil(today, monthsOf(logs))).toBe(days);
  });

  test('reads no month before its start', async () => {
    const months = monthsOf({ ...logs, reading: { ...logs.reading, '2020-05-05': pages(4) } });
    await streakUntil('2027-01-02', months);
    expect(months.mock.calls.flat()).toEqual(['2027-01', '2026-12']);
  });

  test('survives raising the goals', async () => {
    const goals = { '2027-01-03': { prayers: 5, pages: 604, tasbih: 100_000 } };
    expect(await streakUntil('2027-01-03', monthsOf({ ...logs, goals }))).toBe(4);
  });

  test('is the last unbroken run, also over a leap day and a clock change', async () => {
    const dateAt = (offset) => new Date(Date.UTC(2028, 1, 20 + offset)).toISOString().slice(0, 10);
    await fc.assert(
      fc.asyncProperty(fc.stringMatching(/^[01]{0,9}1{0,50}0?$/, { size: 'max' }), async (days) => {
        const prayers = Object.fromEntries([...days].map((met, at) => [dateAt(at), met === '1' ? ALL_PRAYERS : []]));
        expect(await streakUntil(dateAt(days.length - 1), monthsOf({ prayers }))).toBe(/(1*)0?$/.exec(days)[1].length);
      }),
    );
  });
});

describe('totals', () => {
  const history = historyOf({
    reading: { '2026-12-31': pages(1), '2027-01-01': pages(2), '2027-01-02': pages(4), '2027-01-06': pages(8) },
    goals: { '2027-01-05': { prayers: 5, pages: 10, tasbih: 100 } },
  });

  test('by day end today', () => {
    const totals = recentTotals(history, 'pages', 'day', '2027-01-06');
    expect(totals.map(({ done }) => done)).toEqual([1, 2, 4, 0, 0, 0, 8]);
    expect(totals.map(({ goal }) => goal)).toEqual([4, 4, 4, 4, 4, 10, 10]);
  });

  test.each(['2027-01-02', '2027-01-08'])('by week start on Saturday, seen from %s', (today) => {
    expect(recentTotals(history, 'pages', 'week', today).slice(-2)).toEqual([
      { start: '2026-12-26', done: 3, goal: 28 },
      { start: '2027-01-02', done: 12, goal: 52 },
    ]);
  });
});
