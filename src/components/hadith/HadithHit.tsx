import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Await } from '@/components/ui/Await';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HadithAddress } from '@/lib/hadith/collections';
import { hadithReference } from '@/lib/hadith/describe';
import { hadithAt } from '@/lib/hadith/library';
import { hadithLink } from '@/lib/hadith/links';
import { excerptOf, markWords } from '@/lib/hadith/matches';
import { useTheme } from '@/theme/appearance';
import { gap } from '@/theme/metrics';
import { GradeLine, MarkedText } from './HadithText';

export function HadithHit({ collection, book, row, words }: HadithAddress & { words: readonly string[] }) {
  const colors = useTheme();
  const resource = useMemo(() => hadithAt({ collection, book, row }), [collection, book, row]);
  return (
    <View style={styles.place}>
      <Await resource={resource}>
        {(hadith) => (
          <Touchable
            testID="hadith-hit"
            onPress={() => router.push(hadithLink({ collection, book, row }, words))}
            style={[layout.margins, styles.hit]}
            pressedStyle={{ backgroundColor: colors.actionTint }}
          >
            <Text variant="label" tone="action">
              {hadithReference(collection, hadith.numbers)}
            </Text>
            <MarkedText words={excerptOf(markWords(hadith.text, words))} />
            <GradeLine collection={collection} hadith={hadith} />
          </Touchable>
        )}
      </Await>
    </View>
  );
}

const styles = StyleSheet.create({
  // About a hit's height, so that the list opens only the books of the hits that will fit.
  place: { minHeight: 160 },
  hit: { flexGrow: 1, paddingVertical: gap[12] },
});
