import { useEffect } from 'react';
import { useStore } from 'zustand';
import { showFailure } from '@/lib/notices/notices';
import { monthOf, type DateKey } from '@/lib/time/dateKey';
import { common } from '@/strings/common';
import type { DailyLog } from './dailyLog';
import type { Entry } from './entry';

/** An entry's value, or the part that `select` picks. `select` must not build a new object. */
export function useStored<T>(entry: Entry<T>): T;
export function useStored<T, Part>(entry: Entry<T>, select: (value: T) => Part): Part;
export function useStored<T, Part>(entry: Entry<T>, select?: (value: T) => Part): T | Part {
  useEffect(() => {
    entry.load().catch(() => showFailure(common.readFailed));
  }, [entry]);
  return useStore(entry.store, ({ value }) => (select ? select(value) : value));
}

export const useIsLoaded = <T>(entry: Entry<T>): boolean => useStore(entry.store, ({ loaded }) => loaded);

export function useLoggedDay<Day>(log: DailyLog<Day>, date: DateKey): Day {
  return useStored(log.month(monthOf(date)), (days) => days[date] ?? log.emptyDay);
}
