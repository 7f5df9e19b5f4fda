import { StyleSheet, View } from 'react-native';
import { CopyAndShare } from '@/components/ui/CopyAndShare';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Collection, Hadith } from '@/lib/hadith/collections';
import { hadithQuotation, hadithReference } from '@/lib/hadith/describe';
import { collectionLink } from '@/lib/hadith/links';
import { gap } from '@/theme/metrics';
import { GradeLine } from './HadithText';

/** One book, to be read straight through. */
export function BookScreen({ collection, title, rows }: { collection: Collection; title: string; rows: Hadith[] }) {
  return (
    <Screen title={title} parent={collectionLink(collection)} scrolls={false}>
      <List
        data={rows}
        renderItem={({ item: hadith }) => (
          <View style={[layout.margins, styles.hadith]}>
            <View style={layout.row}>
              <Text role="heading" variant="label" tone="textSecondary" style={layout.fill}>
                {hadithReference(collection, hadith.numbers)}
              </Text>
              <CopyAndShare getText={() => hadithQuotation(collection, hadith)} />
            </View>
            <Text variant="prose">{hadith.text}</Text>
            <GradeLine collection={collection} hadith={hadith} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hadith: { paddingTop: gap[4], paddingBottom: gap[16] } });
