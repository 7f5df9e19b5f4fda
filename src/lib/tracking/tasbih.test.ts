import { createDisk, sealed } from '@test/fakes/disk';
import fc from 'fast-check';

const DAY = '2027-01-06';

async function start(disk = createDisk()) {
  const app = disk.launch('storage/openStorage', 'tracking/tasbih', 'tracking/tasbihLog', 'tracking/goals');
  await app.openStorage(DAY);
  return {
    ...app,
    tap: (times, date = DAY) => Array.from({ length: times }, () => app.countTap(date)),
    count: (date = DAY) => app.tasbihCount(app.tasbihLog.get(date)),
    towardsGoal: () => app.tasbihTowardsGoal(app.tasbihLog.get(DAY)),
  };
}

test('a new date starts at zero and the total carries on', async () => {
  const app = await start(createDisk({ '0/tasbih': sealed({ phrase: 'tahmid', target: 33, totalCount: 50 }) }));
  app.tap(3, '2027-01-31');
  app.tap(2, '2027-02-01');
  expect([app.count('2027-01-31'), app.count('2027-02-01'), app.tasbih.get().totalCount]).toEqual([3, 2, 55]);
});

test('each phrase has its own rounds', async () => {
  const app = await start();
  app.changeTasbih({ target: 3 });
  expect(app.tap(4)).toEqual([false, false, true, false]);
  app.changeTasbih({ phrase: 'takbir' });
  expect(app.tap(3)).toEqual([false, false, true]);
  expect(app.count()).toBe(7);
});

test('a full round shows until the next tap', async () => {
  const { roundOf } = await start();
  expect([0, 33, 34].map((count) => roundOf(count, 33))).toEqual([
    { inRound: 0, completed: 0 },
    { inRound: 33, completed: 1 },
    { inRound: 1, completed: 1 },
  ]);
});

test('a reset takes back progress, but not a goal already met', async () => {
  const app = await start();
  app.setGoal(DAY, 'tasbih', 10);
  app.tap(9);
  app.resetSession(DAY);
  expect(app.towardsGoal()).toBe(0);
  app.tap(12);
  app.resetSession(DAY);
  app.tap(2);
  app.resetSession(DAY);
  expect([app.count(), app.towardsGoal()]).toEqual([0, 12]);
});

test('undoing a reset brings the count back', async () => {
  const app = await start();
  app.tap(5);
  app.resetSession(DAY)();
  expect([app.count(), app.tasbih.get().totalCount]).toEqual([5, 5]);
});

test('when the app dies straight after any run of taps and resets, every tap is in the total', async () => {
  const property = fc.asyncProperty(fc.array(fc.nat(40), { minLength: 1 }), async (runs) => {
    const disk = createDisk();
    const app = await start(disk);
    for (const taps of runs) {
      app.resetSession(DAY);
      app.tap(taps);
    }
    const reopened = await start(disk);
    expect(reopened.tasbih.get().totalCount).toBe(runs.reduce((sum, taps) => sum + taps));
    expect(reopened.count()).toBe(runs.at(-1));
  });
  await fc.assert(property, { numRuns: 20 });
});
