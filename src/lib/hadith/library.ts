import { hasContent, readContent } from '@/lib/content/files';
import { itemAt } from '@/lib/content/itemAt';
import { lazyResource, resourceFamily, type Resource } from '@/lib/content/resource';
import { hadithFiles, type Catalogue, type Collection, type Hadith, type HadithAddress } from './collections';

const BOOKS_KEPT = 4;

/** False in a build that was made without the pinned downloads. */
export const hasHadith = (): boolean => hasContent(hadithFiles.catalogue);

export const hadithCatalogue = lazyResource(() => readContent<Catalogue>(hadithFiles.catalogue));

const bookFile = resourceFamily((file: string) => readContent<Hadith[]>(file), BOOKS_KEPT);

export const hadithBook = (collection: Collection, book: number) => bookFile(hadithFiles.book(collection, book));

/** Holds on to the one hadith, so that a list of hits does not keep their books in memory. */
export const hadithAt = ({ collection, book, row }: HadithAddress): Resource<Hadith> =>
  lazyResource(async () => itemAt(await hadithBook(collection, book).load(), row - 1));
