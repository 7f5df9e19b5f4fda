import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen, ScrollingContent } from '@/components/ui/Screen';
import { COLLECTIONS, type Catalogue, type Collection, type CollectionContents } from '@/lib/hadith/collections';
import { bookLink, collectionLink } from '@/lib/hadith/links';
import { common } from '@/strings/common';
import { hadithStrings } from '@/strings/hadith';
import { HadithSearch } from './HadithSearch';

export function LibraryScreen({ catalogue }: { catalogue: Catalogue }) {
  return (
    <Screen title={hadithStrings.title} parent="/learn" scrolls={false}>
      <HadithSearch>
        <ScrollingContent>
          <Card note={hadithStrings.gradesNote}>
            {COLLECTIONS.map((collection) => {
              const { title, author } = hadithStrings.collections[collection];
              const count = catalogue[collection].books.reduce((sum, book) => sum + book.count, 0);
              return (
                <Row
                  key={collection}
                  title={title}
                  subtitle={common.facts(author, hadithStrings.count(count))}
                  onPress={() => router.push(collectionLink(collection))}
                />
              );
            })}
          </Card>
        </ScrollingContent>
      </HadithSearch>
    </Screen>
  );
}

export function CollectionScreen({
  collection,
  books,
}: {
  collection: Collection;
  books: CollectionContents['books'];
}) {
  return (
    <Screen title={hadithStrings.collections[collection].title} parent="/hadith" scrolls={false}>
      <HadithSearch within={collection}>
        <List
          data={books}
          renderItem={({ item: { title, count }, index }) => (
            <Row
              title={title}
              subtitle={hadithStrings.count(count)}
              onPress={() => router.push(bookLink(collection, index + 1))}
            />
          )}
        />
      </HadithSearch>
    </Screen>
  );
}
