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
            <Text
              variant="secondary"
              tone={chosen ? 'action' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.15}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: corner.card },
  segment: {
    // A long label takes room from its neighbours, and then a line of its own, so that no word breaks.
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: gap[8],
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corner.card,
  },
});
