import { readdirSync, readFileSync } from 'node:fs';
import { arbitraryUserData } from '@test/arbitraryUserData';
import { createDisk, failAt, refuse } from '@test/fakes/disk';
import fc from 'fast-check';

const TEXT = readFileSync('src/lib/backup/fixtures/version1.json', 'utf8');
const FILE = JSON.parse(TEXT);
const userFiles = arbitraryUserData(FILE).map((data) => ({ ...FILE, ...data }));

function start(disk) {
  const app = disk.launch('backup/backupFile', 'storage/keyValue');
  const read = (text) => app.readBackup({ bytes: text.length, readText: async () => text });
  const write = () => app.writeBackup(new Date(FILE.exportedAt));
  async function restore(text) {
    const { items } = await read(text);
    if (items) await app.replaceEverything(items);
    return Boolean(items);
  }
  return { read, write, restore, held: async () => JSON.parse(await write()) };
}

async function diskWith(file) {
  const disk = createDisk();
  expect(await start(disk).restore(JSON.stringify(file))).toBe(true);
  return disk;
}

test('every entry and log that the app defines is in a backup', async () => {
  const defined = readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|^lib.storage/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(/define(Entry|DailyLog)\b[^(;]*\(\s*([^,]+)/g)])
    .map(([, kind, name]) => (kind === 'Entry' ? '' : 'log/') + name.replaceAll("'", ''));
  const { items } = await start(createDisk()).read(TEXT);
  const backedUp = new Set(items.map(({ key }) => key.replace(/\/\d{4}-\d\d$/, '')));
  expect([...backedUp].sort()).toEqual(defined.sort());
});

test('a fresh install exports a file that restores', async () => {
  const app = start(createDisk());
  expect(await app.restore(await app.write())).toBe(true);
});

test('nothing is exported while a month cannot be read', async () => {
  const disk = await diskWith(FILE);
  disk.beforeRead = (key) => key.endsWith('2026-12') && refuse();
  await expect(start(disk).write()).rejects.toThrow();
});

test('export then restore is the identity, timestamps included, whatever was there before', async () => {
  const property = fc.asyncProperty(userFiles, userFiles, async (mine, other) => {
    const exported = await start(await diskWith(mine)).write();
    expect(exported).toMatch(/^[ -~]+$/);

    const disk = await diskWith(other);
    const app = start(disk);
    expect(await app.held()).toEqual(other);
    await app.restore(exported);
    expect(await app.held()).toEqual(mine);
    expect(await start(disk).held()).toEqual(mine);
  });
  await fc.assert(property, { numRuns: 15 });
});

test('a damaged file either restores as valid or changes nothing', async () => {
  const disk = await diskWith(FILE);
  const app = start(disk);
  const compact = JSON.stringify(FILE);
  const insertion = fc.oneof(fc.string({ maxLength: 2 }), fc.constantFrom('0', '9', '-', 'null', 'e9'));
  const outcomes = new Set();

  const property = fc.asyncProperty(fc.nat(compact.length), fc.nat(3), insertion, async (at, removed, inserted) => {
    const before = new Map(disk.rows);
    const restored = await app.restore(compact.slice(0, at) + inserted + compact.slice(at + removed));
    outcomes.add(restored);
    if (restored) expect(await app.read(await app.write())).toHaveProperty('data');
    else expect(disk.rows).toEqual(before);
  });
  await fc.assert(property, { numRuns: 600 });
  expect(outcomes.size).toBe(2);
});

test.each([
  ['fails', false],
  ['dies', true],
])('a restore that %s at each write in turn leaves all the old data or all the new', async (_, dies) => {
  const property = fc.asyncProperty(userFiles, async (incoming) => {
    const oldRows = Object.fromEntries((await diskWith(FILE)).rows);
    const writes = Object.keys(oldRows).length + (await diskWith(incoming)).rows.size;
    for (let write = 0; write < writes; write++) {
      const disk = createDisk(oldRows);
      disk.beforeWrite = failAt(write, dies);
      const [{ status }] = await Promise.allSettled([start(disk).restore(JSON.stringify(incoming))]);
      disk.beforeWrite = () => {};
      expect(await start(disk).held()).toEqual(status === 'fulfilled' ? incoming : FILE);
    }
  });
  await fc.assert(property, { numRuns: 2 });
});
