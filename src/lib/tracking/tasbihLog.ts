import { z } from 'zod';
import { defineDailyLog } from '@/lib/storage/dailyLog';

const tasbihDaySchema = z.object({
  /** The day's count by phrase, since the last reset. */
  counts: z.record(z.string(), z.int().min(0)),
});

export type TasbihDay = z.infer<typeof tasbihDaySchema>;

export const tasbihLog = defineDailyLog<TasbihDay>('tasbih', tasbihDaySchema, { counts: {} });

export const tasbihCount = (day: TasbihDay): number => Object.values(day.counts).reduce((sum, count) => sum + count, 0);
