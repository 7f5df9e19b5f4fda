import { useLoggedDay, useStored } from '@/lib/storage/useStored';
import type { DateKey } from '@/lib/time/dateKey';
import { goalHistory, goalsOn, type GoalKind } from './goals';
import { prayerLog } from './prayerLog';
import { readingLog } from './readingLog';
import { tasbihCount, tasbihLog } from './tasbihLog';

export type DailyProgress = Record<GoalKind, { done: number; goal: number }>;

export function useDailyProgress(date: DateKey): DailyProgress {
  const goals = goalsOn(useStored(goalHistory), date);
  return {
    pages: { done: useLoggedDay(readingLog, date).pages.length, goal: goals.pages },
    prayers: { done: useLoggedDay(prayerLog, date).length, goal: goals.prayers },
    tasbih: { done: tasbihCount(useLoggedDay(tasbihLog, date)), goal: goals.tasbih },
  };
}
