import { AwaitScreen } from '@/components/ui/AwaitScreen';
import { Message } from '@/components/ui/Message';
import { NotFound } from '@/components/ui/NotFound';
import { Screen } from '@/components/ui/Screen';
import { choiceNamed, itemNumbered } from '@/lib/content/parameters';
import { COLLECTIONS, type Catalogue } from '@/lib/hadith/collections';
import { hadithBook, hadithCatalogue, hasHadith } from '@/lib/hadith/library';
import { collectionLink } from '@/lib/hadith/links';
import { hadithStrings } from '@/strings/hadith';
import { BookScreen } from './BookScreen';
import { CollectionScreen, LibraryScreen } from './CatalogueScreens';
import { HadithScreen } from './HadithScreen';

interface HadithPageProps {
  /** A collection, then the positions of a book and of a hadith in it. */
  path: string[];
  /** Search words to mark in a hadith. */
  marked?: string;
}

function Page({ catalogue, path: [name, book, row, ...extra], marked }: HadithPageProps & { catalogue: Catalogue }) {
  if (!name) return <LibraryScreen catalogue={catalogue} />;

  const collection = choiceNamed(COLLECTIONS, name);
  if (!collection || extra.length > 0) return <NotFound />;
  if (!book) return <CollectionScreen collection={collection} books={catalogue[collection].books} />;

  const title = itemNumbered(catalogue[collection].books, book)?.title;
  if (!title) return <NotFound />;
  const place = { collection, book: Number(book), title };
  return (
    <AwaitScreen title={title} parent={collectionLink(collection)} resource={hadithBook(collection, place.book)}>
      {(rows) =>
        row ? <HadithScreen {...place} rows={rows} row={row} marked={marked} /> : <BookScreen {...place} rows={rows} />
      }
    </AwaitScreen>
  );
}

export function HadithPage(props: HadithPageProps) {
  if (!hasHadith()) {
    return (
      <Screen title={hadithStrings.title} parent="/learn">
        <Message icon="library-outline" {...hadithStrings.missing} />
      </Screen>
    );
  }
  return (
    <AwaitScreen title={hadithStrings.title} parent="/learn" resource={hadithCatalogue}>
      {(catalogue) => <Page catalogue={catalogue} {...props} />}
    </AwaitScreen>
  );
}
