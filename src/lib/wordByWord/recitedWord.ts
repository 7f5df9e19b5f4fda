import { foldArabic } from '@/lib/arabic/fold';
import { indexOfSpan } from '@/lib/content/itemAt';

/** When each word starts, in milliseconds, if an ayah's length is shared among its words by their letters. */
export function spreadOver(words: readonly string[], durationMs: number): number[] {
  let lettersSoFar = 0;
  const lettersBefore = words.map((word) => {
    const before = lettersSoFar;
    lettersSoFar += foldArabic(word).length;
    return before;
  });
  return lettersBefore.map((letters) => (durationMs * letters) / lettersSoFar);
}

/** A word stays current until the next one starts, so that the highlight lasts through a silence. */
export const wordAt = (starts: readonly number[], seconds: number): number => indexOfSpan(starts, seconds * 1000);
