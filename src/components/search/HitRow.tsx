import type { Href } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Highlight, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { itemAt } from '@/lib/content/itemAt';
import { ayahLink } from '@/lib/quran/links';
import { pageOf, refOf, surahOf } from '@/lib/quran/structure';
import { ayahEnding, wordsOf, type MushafText } from '@/lib/quran/words';
import { excerptOf, type Piece } from '@/lib/search/excerpt';
import { isApproximate, type Hit } from '@/lib/search/search';
import { common } from '@/strings/common';
import { searchStrings } from '@/strings/search';
import { useTheme } from '@/theme/appearance';
import { gap } from '@/theme/metrics';

function drawPiece({ kind, words }: Piece) {
  // The Quran font has no ellipsis.
  if (kind === 'gap') return <Text tone="textQuiet">{searchStrings.omission}</Text>;
  return kind === 'marked' ? <Highlight>{words.join(' ')}</Highlight> : words.join(' ');
}

export function HitRow({ text, hit, onOpen }: { text: MushafText; hit: Hit; onOpen: (link: Href) => void }) {
  const colors = useTheme();
  const { surah, ayah } = refOf(hit.id);
  const pieces = excerptOf(wordsOf(itemAt(text, hit.id)), hit);
  const page = searchStrings.page(pageOf(hit.id));
  return (
    <Touchable
      testID={`hit-${surah}-${ayah}`}
      onPress={() => onOpen(ayahLink(hit.id, hit.words))}
      style={[layout.margins, styles.row]}
      pressedStyle={{ backgroundColor: colors.actionTint }}
    >
      <View style={layout.row}>
        <Text variant="label" tone="action" style={layout.fill}>
          {common.facts(surahOf(hit.id).name, searchStrings.ayah(ayah))}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {isApproximate(hit.rank) ? common.facts(searchStrings.approximate, page) : page}
        </Text>
      </View>
      <Text variant="quran">
        {pieces.map((piece, at) => (
          <Fragment key={at}>
            {at > 0 && ' '}
            {drawPiece(piece)}
          </Fragment>
        ))}
        {pieces.at(-1)?.kind !== 'gap' && ayahEnding(hit.id)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: gap[12], paddingBottom: gap[8] } });
