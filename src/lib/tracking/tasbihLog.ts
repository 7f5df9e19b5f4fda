import { z } from 'zod';
import { defineDailyLog } from '@/lib/storage/dailyLog';

export const tapsSchema = z.int().min(0);

const tasbihDaySchema = z.object({
  /** The day's count by phrase, since the last reset. */
  counts: z.record(z.string(), tapsSchema),
  /** The highest count that had met the goal when it was reset. */
  kept: tapsSchema.optional(),
});

export type TasbihDay = z.infer<typeof tasbihDaySchema>;

export const tasbihLog = defineDailyLog<TasbihDay>('tasbih', tasbihDaySchema, { counts: {} });

export const tasbihCount = (day: TasbihDay): number => Object.values(day.counts).reduce((sum, count) => sum + count, 0);

/** What counts towards the day's goal: a reset does not take back a goal already met. */
export const tasbihTowardsGoal = (day: TasbihDay): number => Math.max(tasbihCount(day), day.kept ?? 0);
