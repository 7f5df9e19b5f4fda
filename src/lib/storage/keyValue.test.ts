import { createDisk, failAt } from '@test/fakes/disk';

const OLD = { a: 'old a', b: 'old b', c: 'old c' };
const NEW = { b: 'new b', c: 'new c', d: 'new d' };
const itemsOf = (texts) => Object.entries(texts).map(([key, text]) => ({ key, text }));
const start = (disk) => disk.launch('storage/keyValue');

async function contentsOf({ read }) {
  const pairs = await Promise.all([...'abcd'].map(async (key) => [key, await read(key)]));
  return Object.fromEntries(pairs.filter(([, text]) => text !== null));
}

async function oldDisk() {
  const disk = createDisk({ 'not-ours': 'kept' });
  await start(disk).replaceEverything(itemsOf(OLD));
  return disk;
}

// The old marker, three rows and the new marker are written, then four rows are removed.
const STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const MARKER_STEP = 4;

test.each(STEPS)('a failure at step %i of a replacement is all or nothing, and says which', async (step) => {
  const disk = await oldDisk();
  const app = start(disk);
  disk.beforeWrite = failAt(step);
  const [{ status }] = await Promise.allSettled([app.replaceEverything(itemsOf(NEW))]);
  const expected = step <= MARKER_STEP ? OLD : NEW;
  expect(status).toBe(expected === OLD ? 'rejected' : 'fulfilled');
  expect(await contentsOf(app)).toEqual(expected);
  expect(await contentsOf(start(disk))).toEqual(expected);
});

test.each(STEPS)('dying at step %i leaves one whole generation, and the next launch clears the rest', async (step) => {
  const disk = await oldDisk();
  disk.beforeWrite = failAt(step, true);
  await Promise.allSettled([start(disk).replaceEverything(itemsOf(NEW))]);
  disk.beforeWrite = () => {};
  expect(await contentsOf(start(disk))).toEqual(step <= MARKER_STEP ? OLD : NEW);
  expect(disk.rows.size).toBe(5);
  expect(disk.rows.get('not-ours')).toBe('kept');
});

test.each([5, 6, 7, 8])('a marker that is written but reported failed is safe to die after, at %i', async (step) => {
  const disk = await oldDisk();
  disk.afterWrite = failAt(MARKER_STEP);
  disk.beforeWrite = failAt(step, true);
  await Promise.allSettled([start(disk).replaceEverything(itemsOf(NEW))]);
  disk.beforeWrite = () => {};
  expect([OLD, NEW]).toContainEqual(await contentsOf(start(disk)));
});

test('two replacements at once do not mix', async () => {
  const disk = createDisk();
  const { replaceEverything } = start(disk);
  await Promise.all([replaceEverything(itemsOf(OLD)), replaceEverything(itemsOf(NEW))]);
  expect(await contentsOf(start(disk))).toEqual(NEW);
});

test('losing the marker loses nothing else', async () => {
  const disk = await oldDisk();
  expect(disk.rows.delete('1/complete')).toBe(true);
  expect(await contentsOf(start(disk))).toEqual(OLD);
});

test.each([1, 2, 3, 4])('dying at step %i of replacing an empty store leaves it empty', async (step) => {
  const disk = createDisk();
  disk.beforeWrite = failAt(step, true);
  await Promise.allSettled([start(disk).replaceEverything(itemsOf(NEW))]);
  disk.beforeWrite = () => {};
  expect(await contentsOf(start(disk))).toEqual({});
});
