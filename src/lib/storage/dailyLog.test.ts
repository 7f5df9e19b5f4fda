import { createDisk, sealed, settle } from '@test/fakes/disk';
import { z } from 'zod';

const ROWS = {
  '0/settings': sealed({}),
  '0/log/laps/2026-12': sealed({ '2026-12-31': 4 }),
  '0/log/laps/2027-01': sealed({ '2027-01-05': 2 }),
};

function start(disk) {
  const app = disk.launch('storage/dailyLog', 'storage/openStorage');
  return { ...app, log: app.defineDailyLog('laps', z.int(), 0) };
}

test('launch reads single entries and this month alone', async () => {
  const disk = createDisk(ROWS);
  disk.beforeRead = jest.fn();
  const { log, openStorage } = start(disk);
  await openStorage('2027-01-06');
  expect(disk.beforeRead.mock.calls.flat()).toEqual(['0/settings', '0/log/laps/2027-01']);
  expect([log.get('2027-01-05'), log.get('2027-01-06')]).toEqual([2, 0]);
});

test('a change to an unread month keeps its other days, and writes that month alone', async () => {
  const disk = createDisk(ROWS);
  disk.beforeWrite = jest.fn();
  const { log, openStorage } = start(disk);
  await openStorage('2027-01-06');
  log.update('2026-12-30', (laps) => laps + 1);
  await settle();
  expect(disk.beforeWrite.mock.calls.flat()).toEqual(['0/log/laps/2026-12']);
  expect(await start(disk).log.loadAll()).toEqual({ '2026-12-30': 1, '2026-12-31': 4, '2027-01-05': 2 });
});

test('days are stored by month', () => {
  expect(start(createDisk()).log.itemsOf({ '2026-12-31': 4, '2027-01-05': 2 })).toEqual([
    { key: 'log/laps/2026-12', text: ROWS['0/log/laps/2026-12'] },
    { key: 'log/laps/2027-01', text: ROWS['0/log/laps/2027-01'] },
  ]);
});
