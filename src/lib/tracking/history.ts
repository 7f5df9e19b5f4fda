import { dateParts, monthOf, shiftDate, type DateKey } from '@/lib/time/dateKey';
import { goalHistory, goalsOn, type GoalKind } from './goals';
import { prayerLog } from './prayerLog';
import { goalsMet, progressOf, type DailyProgress, type Progress } from './progress';
import { readingLog } from './readingLog';
import { tasbihLog } from './tasbihLog';

/** Saturday, with Sunday as 0. */
export const FIRST_WEEKDAY = 6;

/** One month of every log that goals are set for, and the goals. */
export async function loadMonth(month: string) {
  const [prayers, reading, tasbih, goals] = await Promise.all([
    prayerLog.month(month).load(),
    readingLog.month(month).load(),
    tasbihLog.month(month).load(),
    goalHistory.load(),
  ]);
  return { prayers, reading, tasbih, goals };
}

export type History = Awaited<ReturnType<typeof loadMonth>>;

export const progressOn = ({ prayers, reading, tasbih, goals }: History, date: DateKey): DailyProgress =>
  progressOf({ prayers: prayers[date], reading: reading[date], tasbih: tasbih[date] }, goalsOn(goals, date));

// A streak of years is counted in spells, between which the screen draws and answers.
const MONTHS_A_SPELL = 6;

/**
 * Consecutive days with any goal met. Today does not break the streak while it can still be met. Only the months that
 * the streak reaches are read.
 */
export async function streakUntil(today: DateKey, historyOf: (month: string) => Promise<History>): Promise<number> {
  let streak = 0;
  for (let date = today, months = 1; ; months++) {
    const month = monthOf(date);
    const history = await historyOf(month);
    for (; monthOf(date) === month; date = shiftDate(date, -1)) {
      if (goalsMet(progressOn(history, date)) > 0) streak += 1;
      else if (date !== today) return streak;
    }
    if (months % MONTHS_A_SPELL === 0) await new Promise((resolve) => setTimeout(resolve));
  }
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
