import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Source } from '@/lib/learn/articles';
import { sourceLabel } from '@/lib/learn/describe';
import { sourceLink } from '@/lib/learn/links';
import { gap, size } from '@/theme/metrics';

function SourceLink({ source }: { source: Source }) {
  const link = sourceLink(source);
  const tone = link ? 'action' : 'textSecondary';
  const label = (
    <>
      <Icon name={link ? 'book-outline' : 'library-outline'} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {sourceLabel(source)}
      </Text>
    </>
  );
  if (!link) return <View style={styles.source}>{label}</View>;
  return (
    <Touchable role="link" onPress={() => router.push(link)} style={styles.source}>
      {label}
    </Touchable>
  );
}

/** Names sources, and opens those that the app has. */
export function SourceLinks({ sources }: { sources: Source[] }) {
  return (
    <View style={styles.sources}>
      {sources.map((source, at) => (
        <SourceLink key={at} source={source} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap[20] },
  source: { ...layout.row, minHeight: size.target, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
