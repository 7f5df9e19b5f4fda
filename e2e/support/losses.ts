import { isDeepStrictEqual } from 'node:util';
import { TODAY } from './savedData';

const pastOf = (dated) => Object.fromEntries(Object.entries(dated).filter(([date]) => date < TODAY));
const eachOf = (log, pick) => Object.entries(log).flatMap(([date, day]) => pick(day).map((item) => `${date} ${item}`));
const gone = (before, after) => before.filter((item) => !after.includes(item));

const DATED = ['prayerLogs', 'readingLogs', 'tasbihLogs', 'adhkarLogs', 'quizResults', 'goals'];
// The reader saves these by itself.
const AUTOMATIC = ['readingPlaces', 'readingLogs'];

/** Lists, and the names of the controls that may take one item from them. */
const LISTS = {
  pages: { of: (data) => eachOf(data.readingLogs, ({ pages }) => pages) },
  quizzes: { of: (data) => eachOf(data.quizResults, (results) => results.map(({ id }) => id)) },
  prayers: { of: (data) => eachOf(data.prayerLogs, (done) => done), removedBy: /^checkbox/ },
  bookmarks: {
    of: (data) => data.bookmarks.map(({ surah, ayah }) => `${surah}:${ayah}`),
    removedBy: /أزل العلامة|احذف/,
  },
  // Short readings make way for newer ones, but never push out a long one.
  places: {
    of: (data) => (data.readingPlaces.some(({ pagesRead }) => pagesRead >= 10) ? ['the long reading'] : []),
    removedBy: /احذف/,
  },
  favourites: {
    of: (data) => data.listening.favourites.map(({ type, refId }) => `${type} ${refId}`),
    removedBy: /من المفضلة/,
  },
};

/** What one step lost that it had no right to. `tapped` describes the control, if the step was a tap. */
export function lossesBetween(before, after, tapped) {
  const losses = [];
  const changed = (name, part = (value) => value) => !isDeepStrictEqual(part(before[name]), part(after[name]));

  for (const name of DATED) if (changed(name, pastOf)) losses.push(`past days of ${name}`);
  if (after.tasbih.totalCount < before.tasbih.totalCount) losses.push('the tasbih total');
  if (!after.prayerSettings.city) losses.push('the city');

  for (const [name, { of, removedBy }] of Object.entries(LISTS)) {
    const missing = gone(of(before), of(after));
    if (missing.length > (tapped && removedBy?.test(tapped) ? 1 : 0)) losses.push(`${name}: ${missing}`);
  }
  if (!tapped) losses.push(...gone(Object.keys(before), AUTOMATIC).filter((name) => changed(name)));
  return losses;
}
