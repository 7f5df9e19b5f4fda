import { itemAt } from '@/lib/content/itemAt';

/** Gives numbers from 0 up to 1, as `Math.random` does. */
export type Random = () => number;

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const other = Math.floor(random() * (last + 1));
    [result[last], result[other]] = [itemAt(result, other), itemAt(result, last)];
  }
  return result;
}

/** The whole numbers from `first` to `last`, both included. */
export const range = (first: number, last: number): number[] =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, offset) => first + offset);

/** One item of each pile in turn, until all are dealt. */
export function dealt<T>(piles: readonly (readonly T[])[]): T[] {
  const depth = Math.max(0, ...piles.map((pile) => pile.length));
  return range(0, depth - 1).flatMap((at) => piles.flatMap((pile) => pile.slice(at, at + 1)));
}
