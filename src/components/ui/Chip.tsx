import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Given for a chip that is one of several choices; left out for a plain shortcut. */
  chosen?: boolean;
}

export function Chip({ label, chosen, style, ...props }: ChipProps) {
  const colors = useTheme();
  const look = chosen
    ? { backgroundColor: colors.actionTint, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      {...props}
      style={[styles.chip, look, style]}
    >
      <Text variant="secondary" tone={chosen ? 'action' : 'text'} align="center" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: gap[16],
    borderWidth: 1,
    borderRadius: corner.pill,
  },
});
