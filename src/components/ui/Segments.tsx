import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among two to four short options. */
export function Segments<Value extends string | number>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const colors = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.recessed }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.card, borderColor: colors.action }]}
          >
            <Text variant="secondary" tone={chosen ? 'action' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: corner.card },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: gap[4],
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corner.card,
  },
});
