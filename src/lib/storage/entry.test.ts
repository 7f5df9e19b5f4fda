import { createDisk, refuse, sealed, settle } from '@test/fakes/disk';
import { z } from 'zod';
import { common } from '@/strings/common';

const schema = z.object({ size: z.int().max(40), name: z.string() });
const grow = (value) => ({ ...value, size: value.size + 1 });
const SAVED = sealed({ size: 30, name: 'saved' });

function start(disk) {
  const app = disk.launch('storage/entry', 'storage/keyValue', 'notices/notices');
  return { ...app, entry: app.defineEntry('it', schema, { size: 20, name: 'default' }) };
}

test('a change outlives the app, and is handed to the disk before update returns', async () => {
  const disk = createDisk();
  const { entry } = start(disk);
  await entry.load();
  entry.update(grow);
  expect(await start(disk).entry.load()).toEqual({ size: 21, name: 'default' });
});

test('loading writes nothing', async () => {
  const disk = createDisk();
  await start(disk).entry.load();
  expect(disk.rows.size).toBe(0);
});

test('changes made before loading apply to the saved value', async () => {
  const disk = createDisk({ '0/it': SAVED });
  const { entry } = start(disk);
  entry.update(grow);
  entry.update(grow);
  await settle();
  expect(disk.rows.get('0/it')).toBe(sealed({ size: 32, name: 'saved' }));
});

test.each([
  ['a bad field', sealed({ size: 99, name: 'saved' }), { size: 20, name: 'saved' }],
  ['cut text', SAVED.slice(0, 20), { size: 20, name: 'default' }],
  ['no envelope', '[1]', { size: 20, name: 'default' }],
])('an entry with %s keeps what is sound, and is set aside before it is overwritten', async (_, text, expected) => {
  const disk = createDisk({ '0/it': text });
  const { entry } = start(disk);
  expect(await entry.load()).toEqual(expected);
  expect(disk.rows.get('0/it')).toBe(text);
  entry.update(grow);
  await settle();
  expect(Object.fromEntries(disk.rows)).toEqual({ '0/damaged/it': text, '0/it': sealed(grow(expected)) });
});

test('a damaged entry stays in place while it cannot be set aside', async () => {
  const disk = createDisk({ '0/it': 'damaged' });
  disk.beforeWrite = (key) => key === '0/damaged/it' && refuse();
  const { entry, noticeStore } = start(disk);
  await entry.load();
  entry.update(grow);
  await settle();
  expect(disk.rows.get('0/it')).toBe('damaged');
  expect(noticeStore.getState().text).toBe(common.saveFailed);
});

test('what a later release wrote is never overwritten', async () => {
  const newer = sealed({ points: 3 }, 2);
  const disk = createDisk({ '0/it': newer });
  const { entry } = start(disk);
  await expect(entry.load()).rejects.toThrow('later release');
  entry.update(grow);
  await settle();
  expect(disk.rows.get('0/it')).toBe(newer);
});

test.each(['beforeRead', 'beforeWrite'])('a failure %s is shown, loses nothing and can be retried', async (hook) => {
  const disk = createDisk({ '0/it': SAVED });
  disk[hook] = refuse;
  const { entry, noticeStore } = start(disk);
  entry.update(grow);
  await settle();
  expect(disk.rows.get('0/it')).toBe(SAVED);
  expect(noticeStore.getState()).toMatchObject({ text: common.saveFailed, failure: true });

  disk[hook] = () => {};
  noticeStore.getState().action.run();
  await settle();
  expect(disk.rows.get('0/it')).toBe(sealed({ size: 31, name: 'saved' }));
});

test('one unreadable row does not keep the others from loading', async () => {
  const disk = createDisk({ '0/it': SAVED, '0/other': SAVED });
  disk.beforeRead = (key) => key === '0/other' && refuse();
  const { entry, open } = start(disk);
  await open(() => true);
  expect((await entry.load()).name).toBe('saved');
});

test('replacing everything updates a loaded entry, and resets one that is left out', async () => {
  const { entry, replaceEverything } = start(createDisk({ '0/it': SAVED }));
  await entry.load();
  await replaceEverything([entry.itemOf({ size: 5, name: 'restored' })]);
  expect(entry.get().name).toBe('restored');
  await replaceEverything([]);
  expect(entry.get().name).toBe('default');
});
