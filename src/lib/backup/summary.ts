import type { UserData } from './sections';

/** How much a backup holds, for the question before restoring it. */
export function summaryOf(data: UserData) {
  const logs = [data.prayerLogs, data.readingLogs, data.tasbihLogs, data.adhkarLogs];
  return {
    days: new Set(logs.flatMap((log) => Object.keys(log))).size,
    bookmarks: data.bookmarks.length,
    places: data.readingPlaces.length,
    favourites: data.listening.favourites.length,
    quizzes: Object.values(data.quizResults).flat().length,
    tasbih: data.tasbih.totalCount,
  };
}

export type Summary = ReturnType<typeof summaryOf>;
