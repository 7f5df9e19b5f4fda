import { dateParts, shiftDate, type DateKey } from '@/lib/time/dateKey';
import { goalHistory, goalsOn, type GoalKind } from './goals';
import { prayerLog } from './prayerLog';
import { goalsMet, progressOf, type DailyProgress, type Progress } from './progress';
import { readingLog } from './readingLog';
import { tasbihLog } from './tasbihLog';

/** Saturday, with Sunday as 0. */
export const FIRST_WEEKDAY = 6;

/** Every log that goals are set for, and the goals. */
export async function loadHistory() {
  const [prayers, reading, tasbih, goals] = await Promise.all([
    prayerLog.loadAll(),
    readingLog.loadAll(),
    tasbihLog.loadAll(),
    goalHistory.load(),
  ]);
  return { prayers, reading, tasbih, goals };
}

export type History = Awaited<ReturnType<typeof loadHistory>>;

export const progressOn = ({ prayers, reading, tasbih, goals }: History, date: DateKey): DailyProgress =>
  progressOf({ prayers: prayers[date], reading: reading[date], tasbih: tasbih[date] }, goalsOn(goals, date));

/** Consecutive days with any goal met. Today does not break the streak while it can still be met. */
export function streakUntil(history: History, today: DateKey): number {
  const counts = (daysAgo: number) => goalsMet(progressOn(history, shiftDate(today, -daysAgo))) > 0;
  let earlierDays = 0;
  while (counts(earlierDays + 1)) earlierDays += 1;
  return earlierDays + Number(counts(0));
}

export type Period = 'day' | 'week';

export interface Total extends Progress {
  /** The day, or the week's first day. */
  start: DateKey;
}

const SPANS = { day: { days: 1, shown: 7 }, week: { days: 7, shown: 5 } } as const;

const weekStart = (date: DateKey) => shiftDate(date, -((dateParts(date).weekday + 7 - FIRST_WEEKDAY) % 7));

/** The latest days or weeks, oldest first. A week's goal is the sum of its days' goals. */
export function recentTotals(history: History, kind: GoalKind, period: Period, today: DateKey): Total[] {
  const { days, shown } = SPANS[period];
  const latest = period === 'week' ? weekStart(today) : today;
  return Array.from({ length: shown }, (_, at) => {
    const start = shiftDate(latest, (at + 1 - shown) * days);
    const each = Array.from({ length: days }, (_, day) => progressOn(history, shiftDate(start, day))[kind]);
    const sum = (field: keyof Progress) => each.reduce((total, progress) => total + progress[field], 0);
    return { start, done: sum('done'), goal: sum('goal') };
  });
}
