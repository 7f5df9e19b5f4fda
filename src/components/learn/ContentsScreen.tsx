import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { RowNumber } from '@/components/ui/RowNumber';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Article } from '@/lib/learn/articles';
import { gap } from '@/theme/metrics';
import { Blocks } from './Blocks';
import { ShareArticle } from './ShareArticle';

interface ContentsScreenProps {
  /** Its blocks introduce the entries. */
  heading: Article;
  parent: Href;
  /** Puts those blocks after the entries, for a list that people come to for its own sake. */
  listFirst?: boolean;
  entries: { title: string; subtitle?: string; link: Href }[];
}

/** A section's groups, or a group's articles. */
export function ContentsScreen({ heading, parent, entries, listFirst = false }: ContentsScreenProps) {
  // A list draws its footer at once. This one is long, and needs the Quran's text to be drawn or shared.
  const [nearEnd, setNearEnd] = useState(false);
  const introduced = heading.blocks.length > 0 && (nearEnd || !listFirst);
  const introduction = (
    <View style={[layout.margins, layout.stack, styles.introduction]}>
      {heading.subtitle ? <Text tone="textSecondary">{heading.subtitle}</Text> : null}
      <Blocks blocks={heading.blocks} />
    </View>
  );
  return (
    <Screen
      title={heading.title}
      parent={parent}
      scrolls={false}
      actions={introduced && <ShareArticle article={heading} />}
    >
      <List
        data={entries}
        ListHeaderComponent={introduced && !listFirst ? introduction : null}
        ListFooterComponent={introduced && listFirst ? introduction : null}
        onEndReached={() => setNearEnd(true)}
        renderItem={({ item: { title, subtitle, link }, index }) => (
          <Row
            title={title}
            subtitle={subtitle}
            leading={<RowNumber number={index + 1} />}
            onPress={() => router.push(link)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: gap[8], paddingBottom: gap[12] },
});
