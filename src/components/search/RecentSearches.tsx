import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { portableText } from '@/lib/quran/quotation';
import { clearRecentSearches, recentSearches } from '@/lib/search/recentSearches';
import { useStored } from '@/lib/storage/useStored';
import { searchStrings } from '@/strings/search';
import { gap } from '@/theme/metrics';

export function RecentSearches({ onChoose }: { onChoose: (query: string) => void }) {
  const queries = useStored(recentSearches);
  if (queries.length === 0) return null;
  return (
    <View role="group" aria-label={searchStrings.recent} style={[layout.row, layout.margins, styles.strip]}>
      <Icon name="time-outline" size={20} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.row}
      >
        {queries.map((query) => (
          <Chip key={query} label={portableText(query)} onPress={() => onChoose(query)} style={styles.chip} />
        ))}
      </ScrollView>
      <IconButton icon="trash-outline" label={searchStrings.clearRecent} onPress={clearRecentSearches} />
    </View>
  );
}

const styles = StyleSheet.create({ strip: { paddingBottom: gap[8] }, chip: { maxWidth: 200 } });
