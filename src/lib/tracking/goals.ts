import { z } from 'zod';
import { defineEntry } from '@/lib/storage/entry';
import { dateKeySchema, type DateKey } from '@/lib/time/dateKey';

export const GOAL_LIMITS = { pages: 604, prayers: 5, tasbih: 100_000 } as const;

export type GoalKind = keyof typeof GOAL_LIMITS;
export type Goals = Record<GoalKind, number>;

const DEFAULT_GOALS: Goals = { pages: 4, prayers: 5, tasbih: 100 };

const target = (kind: GoalKind) => z.int().min(1).max(GOAL_LIMITS[kind]);
const goalsSchema = z.object({ pages: target('pages'), prayers: target('prayers'), tasbih: target('tasbih') });

/** Goals by the date from which they hold, so that a change never rewrites past days. */
export type GoalHistory = Record<DateKey, Goals>;

export const goalHistory = defineEntry<GoalHistory>('goals', z.record(dateKeySchema, goalsSchema), {});

export function goalsOn(history: GoalHistory, date: DateKey): Goals {
  const since = Object.keys(history).reduce((latest, from) => (from <= date && from > latest ? from : latest), '');
  return history[since] ?? DEFAULT_GOALS;
}
