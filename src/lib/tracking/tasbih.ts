import { z } from 'zod';
import { defineEntry } from '@/lib/storage/entry';
import type { DateKey } from '@/lib/time/dateKey';
import { GOAL_LIMITS, goalHistory, goalsOn } from './goals';
import { tapsSchema, tasbihCount, tasbihLog, tasbihTowardsGoal, type TasbihDay } from './tasbihLog';

export const PHRASES = ['tasbih', 'tahmid', 'takbir', 'tahlil', 'istighfar', 'hawqala', 'bihamdih', 'salawat'] as const;

export type Phrase = (typeof PHRASES)[number];

export const HIGHEST_ROUND = GOAL_LIMITS.tasbih;

const tasbihSchema = z.object({
  phrase: z.enum(PHRASES),
  /** The length of a round. */
  target: z.int().min(1).max(HIGHEST_ROUND),
  totalCount: tapsSchema,
});

type Tasbih = z.infer<typeof tasbihSchema>;

export const tasbih = defineEntry<Tasbih>('tasbih', tasbihSchema, { phrase: 'tasbih', target: 33, totalCount: 0 });

export const changeTasbih = (changes: Partial<Omit<Tasbih, 'totalCount'>>) =>
  tasbih.update((current) => ({ ...current, ...changes }));

function addToDay(date: DateKey, added: TasbihDay['counts']) {
  tasbihLog.update(date, (day) => {
    const sums = Object.entries(added).map(([phrase, count]) => [phrase, (day.counts[phrase] ?? 0) + count] as const);
    return { ...day, counts: { ...day.counts, ...Object.fromEntries(sums) } };
  });
}

/** Counts and saves one tap of the chosen phrase. True if it completes a round. */
export function countTap(date: DateKey): boolean {
  const { phrase, target } = tasbih.get();
  addToDay(date, { [phrase]: 1 });
  tasbih.update((current) => ({ ...current, totalCount: current.totalCount + 1 }));
  return (tasbihLog.get(date).counts[phrase] ?? 0) % target === 0;
}

/** Zeroes the day's count, leaving the total. Returns the way to undo that. */
export function resetSession(date: DateKey): () => void {
  const { counts } = tasbihLog.get(date);
  const goal = goalsOn(goalHistory.get(), date).tasbih;
  tasbihLog.update(date, (day) =>
    tasbihCount(day) >= goal ? { counts: {}, kept: tasbihTowardsGoal(day) } : { ...day, counts: {} },
  );
  return () => addToDay(date, counts);
}

/** A full round stays on show until the next tap. */
export function roundOf(count: number, target: number): { inRound: number; completed: number } {
  return { inRound: count === 0 ? 0 : ((count - 1) % target) + 1, completed: Math.floor(count / target) };
}
