import { StyleSheet, View } from 'react-native';
import { DhikrText } from '@/components/adhkar/DhikrText';
import { QuranPassage } from '@/components/quran/QuranPassage';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Block } from '@/lib/learn/articles';
import { gap } from '@/theme/metrics';
import { SourceLinks } from './SourceLinks';

function BlockView({ block }: { block: Block }) {
  switch (block.kind) {
    case 'paragraph':
      return <Text variant="reading">{block.text}</Text>;
    case 'heading':
      return (
        <Text role="heading" variant="strong" style={styles.heading}>
          {block.text}
        </Text>
      );
    case 'item':
      return (
        <View style={styles.item}>
          {/* A round bullet would be read as the digit zero. */}
          <Text variant="reading" tone="textQuiet" aria-hidden>
            –
          </Text>
          <Text variant="reading" style={layout.fill}>
            {block.text}
          </Text>
        </View>
      );
    case 'ayah':
      return (
        <Card padded style={styles.ayat}>
          <QuranPassage first={block.first} last={block.last} />
          <SourceLinks sources={[block]} />
        </Card>
      );
    case 'dhikr':
      return (
        <Card padded>
          <DhikrText parts={block.parts} />
        </Card>
      );
    case 'sources':
      return <SourceLinks sources={block.sources} />;
  }
}

export function Blocks({ blocks }: { blocks: Block[] }) {
  return (
    <View style={layout.stack}>
      {blocks.map((block, at) => (
        <BlockView key={at} block={block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: gap[8] },
  item: { flexDirection: 'row', gap: gap[8] },
  ayat: { gap: 0, paddingBottom: gap[4] },
});
