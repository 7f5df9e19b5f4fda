import { useLoggedDay, useStored } from '@/lib/storage/useStored';
import type { DateKey } from '@/lib/time/dateKey';
import { goalHistory, goalsOn } from './goals';
import { prayerLog } from './prayerLog';
import { progressOf, type DailyProgress } from './progress';
import { readingLog } from './readingLog';
import { tasbihLog } from './tasbihLog';

export function useDailyProgress(date: DateKey): DailyProgress {
  const prayers = useLoggedDay(prayerLog, date);
  const reading = useLoggedDay(readingLog, date);
  const tasbih = useLoggedDay(tasbihLog, date);
  return progressOf({ prayers, reading, tasbih }, goalsOn(useStored(goalHistory), date));
}
