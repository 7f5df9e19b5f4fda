import { PreviousAndNext } from '@/components/learn/PreviousAndNext';
import { CopyAndShare } from '@/components/ui/CopyAndShare';
import { NotFound } from '@/components/ui/NotFound';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { foldArabic } from '@/lib/arabic/fold';
import { itemNumbered } from '@/lib/content/parameters';
import type { Collection, Hadith } from '@/lib/hadith/collections';
import { hadithQuotation, hadithReference } from '@/lib/hadith/describe';
import { bookLink, hadithLink } from '@/lib/hadith/links';
import { markWords } from '@/lib/hadith/matches';
import { GradeLine, MarkedText } from './HadithText';

interface HadithScreenProps {
  collection: Collection;
  book: number;
  /** The book's title. */
  title: string;
  rows: Hadith[];
  row: string;
  marked: string | undefined;
}

export function HadithScreen({ collection, book, title, rows, row, marked = '' }: HadithScreenProps) {
  const hadith = itemNumbered(rows, row);
  if (!hadith) return <NotFound />;

  const linkTo = (other: number) => rows[other - 1] && hadithLink({ collection, book, row: other });
  const words = foldArabic(marked).split(' ').filter(Boolean);
  return (
    <Screen
      title={hadithReference(collection, hadith.numbers)}
      parent={bookLink(collection, book)}
      actions={<CopyAndShare getText={() => hadithQuotation(collection, hadith)} />}
    >
      <Text tone="textSecondary">{title}</Text>
      <GradeLine collection={collection} hadith={hadith} />
      <MarkedText words={markWords(hadith.text, words)} />
      <PreviousAndNext previous={linkTo(Number(row) - 1)} next={linkTo(Number(row) + 1)} />
    </Screen>
  );
}
