import { z } from 'zod';
import { dateKeySchema, monthOf, type DateKey } from '@/lib/time/dateKey';
import { defineEntry, type Entry } from './entry';
import { keysStartingWith, type StoredItem } from './keyValue';

export const LOG_PREFIX = 'log/';

export type Days<Day> = Record<DateKey, Day>;

/** A value for each local date. It is stored by month, so that the cost of a day does not grow with the years. */
export interface DailyLog<Day> {
  schema: z.ZodType<Days<Day>>;
  emptyDay: Day;
  /** The entry of a month such as `2027-01`. */
  month(month: string): Entry<Days<Day>>;
  get(date: DateKey): Day;
  update(date: DateKey, change: (day: Day) => Day): void;
  loadAll(): Promise<Days<Day>>;
  /** `days` as items for `replaceEverything`. */
  itemsOf(days: Days<Day>): StoredItem[];
}

export function defineDailyLog<Day>(name: string, daySchema: z.ZodType<Day>, emptyDay: Day): DailyLog<Day> {
  const prefix = `${LOG_PREFIX}${name}/`;
  const schema = z.record(dateKeySchema, daySchema);
  const entries = new Map<string, Entry<Days<Day>>>();

  function month(key: string) {
    const entry = entries.get(key) ?? defineEntry<Days<Day>>(prefix + key, schema, {});
    entries.set(key, entry);
    return entry;
  }

  return {
    schema,
    emptyDay,
    month,
    get: (date) => month(monthOf(date)).get()[date] ?? emptyDay,

    update(date, change) {
      month(monthOf(date)).update((days) => {
        const day = days[date] ?? emptyDay;
        const changed = change(day);
        return changed === day ? days : { ...days, [date]: changed };
      });
    },

    async loadAll() {
      const keys = (await keysStartingWith(prefix)).sort();
      const months = await Promise.all(keys.map((key) => month(key.slice(prefix.length)).load()));
      return Object.assign({}, ...months) as Days<Day>;
    },

    itemsOf(days) {
      const byMonth: Record<string, Days<Day>> = {};
      for (const [date, day] of Object.entries(days)) (byMonth[monthOf(date)] ??= {})[date] = day;
      return Object.entries(byMonth).map(([key, ofMonth]) => month(key).itemOf(ofMonth));
    },
  };
}
