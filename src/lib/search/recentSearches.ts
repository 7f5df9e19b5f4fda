import { z } from 'zod';
import { foldArabic } from '@/lib/arabic/fold';
import { defineEntry } from '@/lib/storage/entry';

const KEPT = 8;

/** As they were typed, the latest first. */
export const recentSearches = defineEntry<string[]>('recentSearches', z.array(z.string().min(1)), []);

export function rememberSearch(typed: string) {
  const query = typed.trim();
  const folded = foldArabic(query);
  if (folded === '') return;
  recentSearches.update((queries) => [query, ...queries.filter((old) => foldArabic(old) !== folded)].slice(0, KEPT));
}

export const clearRecentSearches = () => recentSearches.update(() => []);
