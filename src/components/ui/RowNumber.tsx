import { StyleSheet } from 'react-native';
import { arabicDigits } from '@/lib/arabic/digits';
import { gap } from '@/theme/metrics';
import { Text } from './Text';

/** Leads a `Row` in a numbered list. */
export function RowNumber({ number }: { number: number }) {
  return (
    <Text variant="secondary" tone="textSecondary" align="center" maxFontSizeMultiplier={1.15} style={styles.number}>
      {arabicDigits(number)}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { minWidth: gap[24] } });
