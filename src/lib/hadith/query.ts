import { filterByName, foldArabic } from '@/lib/arabic/fold';
import { hadithStrings } from '@/strings/hadith';
import type { Collection } from './collections';

const MIN_LETTERS = 2;

export type HadithQuery = { collections: readonly Collection[] } & ({ number: number } | { words: string[] });

/** Digits look a number up, in the collection named beside them if one is. Too short a text is no query. */
export function parseQuery(typed: string, collections: readonly Collection[]): HadithQuery | undefined {
  const folded = foldArabic(typed);
  const [digits] = /\d+/.exec(folded) ?? [];
  if (!digits) return folded.length < MIN_LETTERS ? undefined : { collections, words: folded.split(' ') };

  // A word of one or two letters beside a number is that number's own letter.
  const name = (folded.match(/[ء-ي]{3,}/g) ?? []).join(' ');
  const named = filterByName(collections, name, (collection) => hadithStrings.collections[collection].title);
  return { collections: named.length > 0 ? named : collections, number: Number(digits) };
}
