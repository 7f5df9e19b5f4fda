import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { arabicDigits } from '@/lib/arabic/digits';
import { useTheme } from '@/theme/appearance';
import { corner } from '@/theme/metrics';

export function NumberBadge({ number }: { number: number }) {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().recessed }]}>
      <Text variant="label" tone="textSecondary" align="center" maxFontSizeMultiplier={1.1}>
        {arabicDigits(number)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 38, height: 38, justifyContent: 'center', borderRadius: corner.pill },
});
