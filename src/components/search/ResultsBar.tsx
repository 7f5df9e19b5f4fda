import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Surah } from '@/lib/quran/structure';
import { searchStrings } from '@/strings/search';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';

interface ResultsBarProps {
  shown: number;
  total: number;
  surah: Surah | undefined;
  choosing: boolean;
  /** Opens or closes the list of surahs. Left out when there is nothing to narrow. */
  onToggle: (() => void) | undefined;
}

/** How many hits there are, and the way to narrow them to one surah. */
export function ResultsBar({ shown, total, surah, choosing, onToggle }: ResultsBarProps) {
  const scope = surah?.name ?? searchStrings.allSurahs;
  return (
    <View style={[layout.row, layout.margins, styles.bar, { borderColor: useTheme().outline }]}>
      <Text testID="search-total" role="status" aria-live="polite" variant="secondary" style={layout.fill}>
        {shown < total ? searchStrings.capped(shown, total) : searchStrings.total(total)}
      </Text>
      {onToggle && (
        <Button
          testID="search-narrow"
          kind={surah ? 'tinted' : 'plain'}
          icon={choosing ? 'chevron-up' : 'filter'}
          label={scope}
          aria-label={searchStrings.narrow(scope)}
          aria-expanded={choosing}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.target + gap[8], paddingBottom: gap[4], borderBottomWidth: StyleSheet.hairlineWidth },
});
