import { z } from 'zod';

/** A calendar day, `2027-01-06`, in no particular zone. Keys sort in date order. */
export type DateKey = string;

export const dateKeySchema = z.iso.date();

export const DAY_MS = 86_400_000;

/** The day that the device's clock shows at `moment`. */
export function localDateKey(moment: Date): DateKey {
  return new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function shiftDate(date: DateKey, days: number): DateKey {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** `2027-01` */
export const monthOf = (date: DateKey): string => date.slice(0, 7);

export function dateParts(date: DateKey): { year: number; month: number; day: number; weekday: number } {
  const utc = new Date(date);
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, day: utc.getUTCDate(), weekday: utc.getUTCDay() };
}
