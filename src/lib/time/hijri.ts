import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { dateParts, type DateKey } from './dateKey';

export interface HijriDate {
  year: number;
  month: number;
  day: number;
}

const RAMADAN = 9;

/** The Umm al-Qura date. Its tables cover 1924 to 2077, and other days have none. */
export function hijriDate(date: DateKey): HijriDate | undefined {
  try {
    return gregorianToHijri(dateParts(date));
  } catch {
    return undefined;
  }
}

export const isRamadan = (date: DateKey): boolean => hijriDate(date)?.month === RAMADAN;
