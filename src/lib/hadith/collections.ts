export const COLLECTIONS = [
  'bukhari',
  'muslim',
  'abudawud',
  'tirmidhi',
  'nasai',
  'ibnmajah',
  'riyadussalihin',
  'forty',
] as const;

export type Collection = (typeof COLLECTIONS)[number];

export const byCollection = <T>(valueOf: (collection: Collection) => T) =>
  Object.fromEntries(COLLECTIONS.map((collection) => [collection, valueOf(collection)])) as Record<Collection, T>;

const FOUR_SUNAN: readonly Collection[] = ['abudawud', 'tirmidhi', 'nasai', 'ibnmajah'];

/** The four Sunan hold weak reports beside sound ones, so a hadith of theirs is never shown without a word on its grade. */
export const needsGrade = (collection: Collection): boolean => FOUR_SUNAN.includes(collection);

export interface Grade {
  verdict: string;
  by: string;
}

export interface Hadith {
  /** Standard numbers such as `520a`. One text may stand for several, and a few have none. */
  numbers: string[];
  text: string;
  grades?: Grade[];
}

/** Standard numbers repeat, so a hadith is addressed by its position. Both positions start at 1. */
export interface HadithAddress {
  collection: Collection;
  book: number;
  row: number;
}

export interface CollectionContents {
  books: { title: string; count: number }[];
  indexPieces: number;
}

export type Catalogue = Record<Collection, CollectionContents>;

/** Each hadith's numbers without their letters, by book and row. */
export type NumberTable = Record<Collection, number[][][]>;

/** Whole books of one collection, each row packed by `searchableText`. */
export type IndexPiece = { book: number; rows: string[] }[];

export const hadithFiles = {
  catalogue: 'hadith_catalogue',
  numbers: 'hadith_numbers',
  book: (collection: Collection, book: number) => `hadith_book_${collection}_${book}`,
  index: (collection: Collection, piece: number) => `hadith_index_${collection}_${piece}`,
};
