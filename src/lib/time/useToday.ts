import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { onForegroundChange } from '@/lib/device/foreground';
import { localDateKey, type DateKey } from './dateKey';

// The clock or the zone can be changed while a timer waits.
const LONGEST_WAIT_MS = 60_000;

export const today = (): DateKey => localDateKey(new Date());

function watchDate(check: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait() {
    const untilMidnight = startOfDay(addDays(new Date(), 1)).getTime() - Date.now();
    timer = setTimeout(
      () => {
        check();
        wait();
      },
      Math.min(untilMidnight, LONGEST_WAIT_MS),
    );
  }
  wait();
  const stopWatchingForeground = onForegroundChange(check);
  return () => {
    clearTimeout(timer);
    stopWatchingForeground();
  };
}

/** The device's date, which follows midnight and a return to the app. */
export const useToday = (): DateKey => useSyncExternalStore(watchDate, today);
