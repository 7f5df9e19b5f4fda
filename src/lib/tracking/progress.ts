import { GOAL_KINDS, type GoalKind, type Goals } from './goals';
import { tasbihTowardsGoal, type TasbihDay } from './tasbihLog';

export interface Progress {
  done: number;
  goal: number;
}

export type DailyProgress = Record<GoalKind, Progress>;

/** One day of each log. */
interface LoggedDay {
  prayers?: readonly string[];
  reading?: { pages: readonly number[] };
  tasbih?: TasbihDay;
}

export function progressOf({ prayers, reading, tasbih }: LoggedDay, goals: Goals): DailyProgress {
  return {
    prayers: { done: prayers?.length ?? 0, goal: goals.prayers },
    pages: { done: reading?.pages.length ?? 0, goal: goals.pages },
    tasbih: { done: tasbih ? tasbihTowardsGoal(tasbih) : 0, goal: goals.tasbih },
  };
}

export const isMet = ({ done, goal }: Progress): boolean => done >= goal;

export const goalsMet = (progress: DailyProgress): number => GOAL_KINDS.filter((kind) => isMet(progress[kind])).length;
