import { StyleSheet, View } from 'react-native';
import { arabicDigits } from '@/lib/arabic/digits';
import { haptics } from '@/lib/device/haptics';
import { common } from '@/strings/common';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is being changed, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
}

export function Stepper({ label, value, min, max, onChange, format = arabicDigits }: StepperProps) {
  function step(by: number) {
    haptics.step();
    onChange(value + by);
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        outlined
        icon="remove"
        tone="action"
        label={common.decrease(label)}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="strong" align="center" aria-live="polite" maxFontSizeMultiplier={1.3} style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        outlined
        icon="add"
        tone="action"
        label={common.increase(label)}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 56 },
});
