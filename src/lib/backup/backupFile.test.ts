import { readFileSync } from 'node:fs';
import { backupText } from '@/strings/backup';
import { readBackup } from './backupFile';
import { summaryOf } from './summary';

const TEXT = readFileSync('src/lib/backup/fixtures/version1.json', 'utf8');
const FILE = JSON.parse(TEXT);
const { app, version, exportedAt, ...DATA } = FILE;

const read = (text, bytes = text.length) => readBackup({ bytes, readText: async () => text });
const edited = (changes) => JSON.stringify({ ...FILE, ...changes });

test('the version 1 file is read in full', async () => {
  const backup = await read(TEXT);
  expect(backup.exportedAt).toBe(exportedAt);
  expect(backup.data).toEqual(DATA);
  expect(summaryOf(backup.data)).toEqual({ days: 3, bookmarks: 2, places: 1, favourites: 1, quizzes: 1, tasbih: 1250 });
});

test.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['Windows line ends', TEXT.replaceAll('\n', '\r\n')],
  ['tabs and unescaped Arabic', JSON.stringify(FILE, null, '\t')],
  ['its fields in another order', JSON.stringify({ ...DATA, exportedAt, version, app })],
  ['a time in the local zone', TEXT.replace('2026-12-30T21:59:59.999Z', '2026-12-31 03:29:59.999+05:30')],
  ['an unknown field', edited({ comment: 'mine' })],
])('a file saved again with %s is the same', async (_, text) => {
  expect((await read(text)).data).toEqual(DATA);
});

test('a file cut anywhere is truncated', async () => {
  const whole = JSON.stringify(FILE);
  for (let end = 0; end < whole.length; end++) expect(await read(whole.slice(0, end))).toEqual({ reason: 'truncated' });
});

test.each(['null', '[]', '{"version":1}', '%PDF-1.7', 'a,b\n1,2', edited({ app: 'other' })])(
  'unrelated file %# is foreign',
  async (text) => expect(await read(text)).toEqual({ reason: 'foreign' }),
);

test('a newer file is named as such, whatever it holds', async () => {
  expect(await read(JSON.stringify({ app, version: 2 }))).toEqual({ reason: 'newer' });
});

test.each([
  ['goals', { '2027-01-01': { pages: 605, prayers: 5, tasbih: 1 } }],
  ['settings', { ...DATA.settings, quranFontPt: 41 }],
  ['bookmarks', [{ surah: 1, ayah: 8, updatedAt: exportedAt }]],
  ['prayerLogs', { '2027-02-30': ['fajr'] }],
  ['prayerLogs', { '2027-01-01': ['fajr', 'fajr'] }],
  ['tasbih', { ...DATA.tasbih, totalCount: -1 }],
  ['adhkarLogs', undefined],
])('a bad or missing value in %s is named', async (section, value) => {
  expect(await read(edited({ [section]: value }))).toEqual({ reason: 'invalid', section });
});

test.each([{ version: 0 }, { version: '1' }, { exportedAt: 'yesterday' }])('%j is invalid', async (changes) => {
  expect(await read(edited(changes))).toEqual({ reason: 'invalid' });
});

test('a file over 20 MB is refused unread', async () => {
  const readText = jest.fn();
  expect(await readBackup({ bytes: 20_000_001, readText })).toEqual({ reason: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
  expect(await read(TEXT, 20_000_000)).toHaveProperty('data');
});

test('a file that cannot be opened is unreadable', async () => {
  expect(await readBackup({ bytes: 1, readText: () => Promise.reject(new Error()) })).toEqual({ reason: 'unreadable' });
});

test('data too large for the store, in one entry or in all, would not fit', async () => {
  const wholeQuran = { pages: Array.from({ length: 604 }, (_, at) => at + 1), ayahsRead: 6236 };
  const dates = Array.from({ length: 2500 }, (_, at) => new Date(Date.UTC(2020, 0, at)).toISOString().slice(0, 10));
  const readingLogs = Object.fromEntries(dates.map((date) => [date, wholeQuran]));
  expect(await read(edited({ readingLogs }))).toEqual({ reason: 'wouldNotFit' });
  expect(await read(edited({ recentSearches: ['ص'.repeat(600_000)] }))).toEqual({ reason: 'wouldNotFit' });
});

test('each refusal has its own Arabic message', () => {
  const reasons = ['tooLarge', 'unreadable', 'truncated', 'foreign', 'newer', 'invalid', 'wouldNotFit'];
  const messages = reasons.map((reason) => backupText.refused({ reason }));
  expect(new Set(messages).size).toBe(reasons.length);
  expect(messages.join()).not.toMatch(/\w/);
});
