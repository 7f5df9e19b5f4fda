import type { Collection, HadithAddress } from './collections';

export const collectionLink = (collection: Collection) => `/hadith/${collection}` as const;

export const bookLink = (collection: Collection, book: number) => `/hadith/${collection}/${book}` as const;

/** `words` are folded search words to keep marked. */
export function hadithLink({ collection, book, row }: HadithAddress, words: readonly string[] = []) {
  const marks = words.length > 0 ? `?words=${encodeURIComponent(words.join(' '))}` : '';
  return `/hadith/${collection}/${book}/${row}${marks}` as const;
}
