import { z } from 'zod';
import { PRAYERS, type Prayer } from '@/lib/prayer/prayers';
import { defineDailyLog } from '@/lib/storage/dailyLog';
import type { DateKey } from '@/lib/time/dateKey';
import { distinctList } from './distinctList';

/** The prayers done on each day. */
export const prayerLog = defineDailyLog<Prayer[]>('prayers', distinctList(z.enum(PRAYERS)), []);

export function logPrayer(date: DateKey, prayer: Prayer, done: boolean): void {
  prayerLog.update(date, (logged) => PRAYERS.filter((each) => (each === prayer ? done : logged.includes(each))));
}
