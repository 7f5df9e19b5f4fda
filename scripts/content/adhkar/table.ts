import { readFileSync } from 'node:fs';

export const ADHKAR_FOLDER = 'content/adhkar';

/** A table's rows as cells. `content/README.md` describes the columns. */
export function readTable(name: string): string[][] {
  const lines = readFileSync(`${ADHKAR_FOLDER}/${name}.txt`, 'utf8').trim().split('\n');
  return lines.map((line) => line.split('|').map((cell) => cell.trim()));
}

/** `3-5` gives 3, 4 and 5; `3` gives 3 alone. */
export function numbersIn(range: string): number[] {
  const [first = NaN, last = first] = range.split('-').map(Number);
  if (!(first <= last)) throw new Error(`Not a range: ${range}`);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}
