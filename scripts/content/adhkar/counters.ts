import { isQuran, type Dhikr } from '@/lib/adhkar/chapters';
import { citationsOf } from '@/lib/adhkar/plainText';
import { foldArabic } from '@/lib/arabic/fold';
import { common } from '@/strings/common';
import type { HisnItem } from '../sources/adhkar';
import { sourceNames } from './sourceNames';
import { tidyText } from './tidy';

/** An item as its counters. `targets` is `3`, or `33/2 1` for a counter over two words and another over the rest. */
export function countersOf({ parts, typed }: HisnItem, targets: string, sources: string): Dhikr[] {
  const citations = citationsOf(parts);
  const source = common.facts(...citations, ...sourceNames(sources));
  const counters = targets.split(' ').map((counter) => counter.split('/').map(Number));
  if (counters.length === 1) {
    return [{ parts, target: Number(targets), source, folded: foldArabic([typed, ...citations].join(' ')) }];
  }

  const [whole] = parts;
  if (!whole || parts.length > 1 || isQuran(whole)) throw new Error(`Only plain text can be divided: ${targets}`);
  const words = whole.text.replace(/[«»]/g, '').split(' ');
  return counters.map(([target = NaN, wordCount = words.length]) => {
    const text = tidyText(words.splice(0, wordCount).join(' ')).replace(/،$/, '');
    return { parts: [{ text }], target, source, folded: foldArabic(text) };
  });
}
