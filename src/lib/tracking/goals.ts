import { z } from 'zod';
import { defineEntry } from '@/lib/storage/entry';
import { dateKeySchema, type DateKey } from '@/lib/time/dateKey';

export const GOAL_LIMITS = { pages: 604, prayers: 5, tasbih: 100_000 } as const;

export const GOAL_KINDS = ['prayers', 'pages', 'tasbih'] as const;

export type GoalKind = (typeof GOAL_KINDS)[number];
export type Goals = Record<GoalKind, number>;

const DEFAULT_GOALS: Goals = { pages: 4, prayers: 5, tasbih: 100 };

const target = (kind: GoalKind) => z.int().min(1).max(GOAL_LIMITS[kind]);
const goalsSchema = z.object({ pages: target('pages'), prayers: target('prayers'), tasbih: target('tasbih') });

/** Goals by the date from which they hold, so that a change never rewrites past days. */
type GoalHistory = Record<DateKey, Goals>;

export const goalHistory = defineEntry<GoalHistory>('goals', z.record(dateKeySchema, goalsSchema), {});

export function goalsOn(history: GoalHistory, date: DateKey): Goals {
  const since = Object.keys(history).reduce((latest, from) => (from <= date && from > latest ? from : latest), '');
  return history[since] ?? DEFAULT_GOALS;
}

export function setGoal(date: DateKey, kind: GoalKind, goal: number): void {
  goalHistory.update((history) => {
    // Travelling west can put the date before an earlier change, which would then undo this one.
    const dates = [date, ...Object.keys(history).filter((from) => from > date)];
    const changed = dates.map((from) => [from, { ...goalsOn(history, from), [kind]: goal }] as const);
    return { ...history, ...Object.fromEntries(changed) };
  });
}
