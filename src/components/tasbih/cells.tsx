import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/appearance';
import { gap } from '@/theme/metrics';

interface CellProps {
  label: string;
  value: string;
}

function Label({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

export function Figure({ label, value, testID }: CellProps & { testID: string }) {
  return (
    <View accessible style={styles.cell}>
      <Label>{label}</Label>
      <Text testID={testID} variant="heading" maxFontSizeMultiplier={1.15}>
        {value}
      </Text>
    </View>
  );
}

export function Picker({ label, value, onPress }: CellProps & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.cell} pressedStyle={{ backgroundColor: useTheme().actionTint }}>
      <Label>{label}</Label>
      <View style={layout.row}>
        <Text variant="strong" tone="action" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" size={16} tone="action" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingHorizontal: gap[16], paddingVertical: gap[8] },
  value: { flexShrink: 1 },
});
