import { z } from 'zod';
import { AYAH_COUNT, firstAyahOfPage, PAGE_COUNT, pageStarts } from '@/lib/quran/structure';
import { defineDailyLog } from '@/lib/storage/dailyLog';
import type { DateKey } from '@/lib/time/dateKey';
import { distinctList } from './distinctList';

const readingDaySchema = z.object({
  pages: distinctList(z.int().min(1).max(PAGE_COUNT)),
  ayahsRead: z.int().min(0).max(AYAH_COUNT),
});

export const readingLog = defineDailyLog('reading', readingDaySchema, { pages: [], ayahsRead: 0 });

/** A page counts once a day. */
export function logPageRead(date: DateKey, page: number): void {
  const ayat = (pageStarts[page] ?? AYAH_COUNT) - firstAyahOfPage(page);
  readingLog.update(date, (day) =>
    day.pages.includes(page) ? day : { pages: [...day.pages, page], ayahsRead: day.ayahsRead + ayat },
  );
}
