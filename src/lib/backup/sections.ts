import type { z } from 'zod';
import { adhkarLog } from '@/lib/adhkar/adhkarLog';
import { listening } from '@/lib/audio/listening';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { quizResults } from '@/lib/quiz/quizResults';
import { bookmarks, readingPlaces } from '@/lib/quran/places';
import { recentSearches } from '@/lib/search/recentSearches';
import { settings } from '@/lib/settings/settings';
import type { DailyLog, Days } from '@/lib/storage/dailyLog';
import type { Entry } from '@/lib/storage/entry';
import type { StoredItem } from '@/lib/storage/keyValue';
import { goalHistory } from '@/lib/tracking/goals';
import { prayerLog } from '@/lib/tracking/prayerLog';
import { readingLog } from '@/lib/tracking/readingLog';
import { tasbih } from '@/lib/tracking/tasbih';
import { tasbihLog } from '@/lib/tracking/tasbihLog';

interface Section<T> {
  schema: z.ZodType<T>;
  load(): Promise<T>;
  itemsOf(value: T): StoredItem[];
}

const ofEntry = <T>(entry: Entry<T>): Section<T> => ({ ...entry, itemsOf: (value) => [entry.itemOf(value)] });

const ofLog = <Day>(log: DailyLog<Day>): Section<Days<Day>> => ({ ...log, load: () => log.loadAll() });

/** All that the app stores, under its names in a backup file. */
export const SECTIONS = {
  settings: ofEntry(settings),
  prayerSettings: ofEntry(prayerSettings),
  readingPlaces: ofEntry(readingPlaces),
  bookmarks: ofEntry(bookmarks),
  recentSearches: ofEntry(recentSearches),
  listening: ofEntry(listening),
  goals: ofEntry(goalHistory),
  tasbih: ofEntry(tasbih),
  prayerLogs: ofLog(prayerLog),
  readingLogs: ofLog(readingLog),
  tasbihLogs: ofLog(tasbihLog),
  adhkarLogs: ofLog(adhkarLog),
  quizResults: ofLog(quizResults),
};

export type SectionName = keyof typeof SECTIONS;

export type UserData = { [Name in SectionName]: z.infer<(typeof SECTIONS)[Name]['schema']> };

export const eachSection = Object.entries(SECTIONS) as [SectionName, Section<unknown>][];
