import { z } from 'zod';
import { itemAt } from '@/lib/content/itemAt';
import { defineDailyLog } from '@/lib/storage/dailyLog';
import type { DateKey } from '@/lib/time/dateKey';
import { HIGHEST_TARGET, type Chapter } from './chapters';

const daySchema = z.record(z.string().regex(/^[1-9]\d{0,2}$/), z.array(z.int().min(0).max(HIGHEST_TARGET)).max(100));

/** By chapter number, the count of each dhikr in order. Lists take a quarter of the room that ids would. */
type AdhkarDay = z.infer<typeof daySchema>;

export const adhkarLog = defineDailyLog<AdhkarDay>('adhkar', daySchema, {});

export const countsIn = (day: AdhkarDay, { number, adhkar }: Chapter): number[] =>
  adhkar.map(({ target }, at) => Math.min(target, day[number]?.[at] ?? 0));

/** The places of the adhkar that have not reached their target. */
export const unfinishedIn = (day: AdhkarDay, chapter: Chapter): number[] =>
  countsIn(day, chapter).flatMap((count, at) => (count < itemAt(chapter.adhkar, at).target ? [at] : []));

/** The first unfinished dhikr from `start` on, or else the first that was skipped. */
export function nextUnfinished(day: AdhkarDay, chapter: Chapter, start: number): number | undefined {
  const unfinished = unfinishedIn(day, chapter);
  return unfinished.find((at) => at >= start) ?? unfinished[0];
}

export function setCounts(date: DateKey, chapter: Chapter, counts: number[]): void {
  adhkarLog.update(date, (day) => ({ ...day, [chapter.number]: counts }));
}

/** Counts one saying, up to the target. */
export function countDhikr(date: DateKey, chapter: Chapter, place: number): void {
  adhkarLog.update(date, (day) => {
    if (!unfinishedIn(day, chapter).includes(place)) return day;
    return { ...day, [chapter.number]: countsIn(day, chapter).map((count, at) => (at === place ? count + 1 : count)) };
  });
}
