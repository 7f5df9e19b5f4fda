import { itemAt } from '@/lib/content/itemAt';
import { shiftDate, type DateKey } from '@/lib/time/dateKey';
import { dateIn } from '@/lib/time/zone';
import { prayerDay, type Calculation } from './prayerDay';
import { PRAYERS, type Prayer } from './prayers';

interface PrayerMoment {
  prayer: Prayer;
  /** The day whose timetable it is on. A late Isha falls on the day after. */
  date: DateKey;
  at: number;
}

/** The prayers later than `now`, soonest first, up to the end of the timetable `days` after today's. */
export function upcomingPrayers(calculation: Calculation, now: number, days: number): PrayerMoment[] {
  const today = dateIn(now, calculation.tz);
  // Yesterday's Isha may be still to come.
  const dates = Array.from({ length: days + 2 }, (_, at) => shiftDate(today, at - 1));
  return dates
    .flatMap((date) => {
      const { times } = prayerDay(calculation, date);
      return PRAYERS.map((prayer) => ({ prayer, date, at: times[prayer] }));
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
}

export const nextPrayer = (calculation: Calculation, now: number): PrayerMoment =>
  itemAt(upcomingPrayers(calculation, now, 1), 0);
