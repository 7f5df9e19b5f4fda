import { itemAt } from '@/lib/content/itemAt';
import { JOINED, SPLIT } from '../sources/printedWords';

type Segment = [firstWord: number, endWord: number, startMs: number, endMs: number];

/** Where a recording's timings count a surah's opening letters as two words. */
const OPENING_LETTERS = ['10:1', '12:1', '13:1', '15:1'];

/** A start for each of the source's words. A segment's time is shared by its words and any skipped after it. */
function sourceStarts(segments: readonly Segment[]): number[] {
  const starts = segments.flatMap(([firstWord, endWord, startMs, endMs], at) => {
    const count = (segments[at + 1]?.[0] ?? endWord) - (at === 0 ? 0 : firstWord);
    return Array.from({ length: count }, (_, word) => Math.round(startMs + ((endMs - startMs) * word) / count));
  });
  // A few segments have no length, and start after the one that follows them.
  return starts.map((_, at) => Math.min(...starts.slice(at)));
}

/** When each of an ayah's words starts, in milliseconds, or null if the source's words cannot be matched to ours. */
export function wordStarts(key: string, segments: readonly Segment[], wordCount: number): number[] | null {
  const starts = sourceStarts(segments);
  const joined = JOINED[key];
  const split = OPENING_LETTERS.includes(key) ? 0 : SPLIT[key];
  if (starts.length === wordCount - 1 && joined !== undefined) {
    starts.splice(joined + 1, 0, Math.round((itemAt(starts, joined) + itemAt(starts, joined + 1)) / 2));
  } else if (starts.length === wordCount + 1 && split !== undefined) {
    starts.splice(split + 1, 1);
  }
  return starts.length === wordCount ? starts : null;
}
