import { readFileSync } from 'node:fs';

const BACKUP = JSON.parse(readFileSync('src/lib/backup/fixtures/version1.json', 'utf8'));

export const TODAY = '2027-01-06';

/** The stored keys by their names in a backup file, as docs/storage-and-backup.md lists them. */
const ENTRIES = {
  settings: 'settings',
  prayerSettings: 'prayer',
  readingPlaces: 'places',
  bookmarks: 'bookmarks',
  recentSearches: 'recentSearches',
  listening: 'listening',
  goals: 'goals',
  tasbih: 'tasbih',
};
const LOGS = {
  prayerLogs: 'log/prayers/',
  readingLogs: 'log/reading/',
  tasbihLogs: 'log/tasbih/',
  adhkarLogs: 'log/adhkar/',
  quizResults: 'log/quiz/',
};

const PAST_DAYS = Array.from({ length: 70 }, (_, ago) =>
  new Date(Date.UTC(2027, 0, 5 - ago)).toISOString().slice(0, 10),
);

function everyPastDay(log) {
  const [day] = Object.values(log);
  return Object.fromEntries(PAST_DAYS.map((date) => [date, day]));
}

/** Something in every entry, and ten weeks of every log up to yesterday, in a backup file's shape. */
export const RICH_DATA = Object.fromEntries([
  ...Object.keys(ENTRIES).map((name) => [name, BACKUP[name]]),
  ...Object.keys(LOGS).map((name) => [name, everyPastDay(BACKUP[name])]),
]);

/** `data` by stored key, for `seed`. */
export function entriesOf(data) {
  const entries = Object.fromEntries(Object.entries(ENTRIES).map(([name, key]) => [key, data[name]]));
  for (const [name, prefix] of Object.entries(LOGS)) {
    for (const [date, day] of Object.entries(data[name])) (entries[prefix + date.slice(0, 7)] ??= {})[date] = day;
  }
  return entries;
}

/** The stored texts by key, generation included. */
export const storedTexts = (page) => page.evaluate(() => ({ ...localStorage }));

/** Stored texts in a backup file's shape. It throws if one is not JSON. */
export function dataIn(texts) {
  const under = (key) => JSON.parse(texts[key]).data;
  const months = (prefix) => Object.keys(texts).filter((key) => key.startsWith(`0/${prefix}`));
  return Object.fromEntries([
    ...Object.entries(ENTRIES).map(([name, key]) => [name, under(`0/${key}`)]),
    ...Object.entries(LOGS).map(([name, prefix]) => [name, Object.assign({}, ...months(prefix).map(under))]),
  ]);
}

/** What the app reads from its store at a fresh launch, by way of a backup. */
export async function dataAsRead(page) {
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'تصدير نسخة احتياطية' }).click();
  const file = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  return Object.fromEntries(Object.keys(RICH_DATA).map((name) => [name, file[name]]));
}
