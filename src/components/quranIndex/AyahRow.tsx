import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { itemAt } from '@/lib/content/itemAt';
import { useResource } from '@/lib/content/useResource';
import type { AyahId } from '@/lib/quran/structure';
import { mushafText } from '@/lib/quran/text';
import { wordsOf } from '@/lib/quran/words';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';

interface AyahRowProps {
  id: AyahId;
  title?: string;
  caption: string;
  link: Href;
  accessory?: ReactNode;
}

const OPENING_WORDS = 5;

/** A place in the Quran, known by its opening words. */
export function AyahRow({ id, title, caption, link, accessory }: AyahRowProps) {
  const colors = useTheme();
  const text = useResource(mushafText).value;
  const words = text ? wordsOf(itemAt(text, id)) : ['\u00a0'];
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => router.push(link)}
        style={styles.place}
        pressedStyle={{ backgroundColor: colors.actionTint }}
      >
        {title && <Text variant="strong">{title}</Text>}
        <Text variant="quran">
          {words.slice(0, OPENING_WORDS).join(' ')}
          {/* A cut can change an ayah's sense, so it is always shown. */}
          {words.length > OPENING_WORDS && <Text tone="textQuiet"> …</Text>}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {caption}
        </Text>
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { ...layout.fill, paddingHorizontal: size.pageMargin, paddingTop: gap[4], paddingBottom: gap[8] },
});
