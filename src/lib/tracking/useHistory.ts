import { useStored } from '@/lib/storage/useStored';
import { monthOf, shiftDate, type DateKey } from '@/lib/time/dateKey';
import { goalHistory } from './goals';
import type { History } from './history';
import { prayerLog } from './prayerLog';
import { readingLog } from './readingLog';
import { tasbihLog } from './tasbihLog';

/** The month that `date` is in. One that launch did not read is empty for a moment. */
export function useMonthHistory(date: DateKey): History {
  const month = monthOf(date);
  return {
    prayers: useStored(prayerLog.month(month)),
    reading: useStored(readingLog.month(month)),
    tasbih: useStored(tasbihLog.month(month)),
    goals: useStored(goalHistory),
  };
}

/** At least the five weeks up to `today`, which can touch three months. */
export function useRecentHistory(today: DateKey): History {
  const first = useMonthHistory(shiftDate(today, -34));
  const middle = useMonthHistory(shiftDate(today, -17));
  const last = useMonthHistory(today);
  return {
    prayers: { ...first.prayers, ...middle.prayers, ...last.prayers },
    reading: { ...first.reading, ...middle.reading, ...last.reading },
    tasbih: { ...first.tasbih, ...middle.tasbih, ...last.tasbih },
    goals: last.goals,
  };
}
