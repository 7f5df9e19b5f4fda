import type { Href } from 'expo-router';
import { View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Article } from '@/lib/learn/articles';
import { Blocks } from './Blocks';
import { PreviousAndNext } from './PreviousAndNext';
import { ShareArticle } from './ShareArticle';

interface ArticleScreenProps {
  groupTitle: string;
  article: Article;
  /** Its place in the group, in words. */
  position: string;
  parent: Href;
  previous: Href | undefined;
  next: Href | undefined;
}

export function ArticleScreen({ groupTitle, article, position, parent, previous, next }: ArticleScreenProps) {
  return (
    <Screen title={groupTitle} parent={parent} actions={<ShareArticle article={article} />}>
      <View>
        <Text variant="caption" tone="textSecondary">
          {position}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {article.title}
        </Text>
        {article.subtitle ? <Text tone="textSecondary">{article.subtitle}</Text> : null}
      </View>
      <Blocks blocks={article.blocks} />
      <PreviousAndNext previous={previous} next={next} />
    </Screen>
  );
}
