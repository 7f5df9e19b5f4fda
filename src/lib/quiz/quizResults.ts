import { z } from 'zod';
import { defineDailyLog } from '@/lib/storage/dailyLog';
import { localDateKey } from '@/lib/time/dateKey';
import { LEVELS, SUBJECTS } from './question';

const quizResultSchema = z
  .object({
    id: z.string().min(1).max(40),
    subject: z.enum(SUBJECTS),
    level: z.enum(LEVELS),
    score: z.int().min(0),
    total: z.int().min(1).max(100),
    takenAt: z.iso.datetime(),
  })
  .refine(({ score, total }) => score <= total);

type QuizResult = z.infer<typeof quizResultSchema>;

/** Each day's finished quizzes, oldest first. */
export const quizResults = defineDailyLog<QuizResult[]>('quiz', z.array(quizResultSchema), []);

export function saveQuizResult(outcome: Omit<QuizResult, 'id' | 'takenAt'>, now: Date): void {
  const result = { id: now.getTime().toString(36), ...outcome, takenAt: now.toISOString() };
  quizResults.update(localDateKey(now), (results) => [...results, result]);
}
