import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  filled: { ground: 'action', tone: 'onAction' },
  tinted: { ground: 'actionTint', tone: 'action' },
  danger: { ground: 'dangerTint', tone: 'danger' },
  plain: { ground: undefined, tone: 'action' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** A screen has at most one filled button. */
  kind?: keyof typeof KINDS;
}

export function Button({ label, icon, kind = 'tinted', style, ...props }: ButtonProps) {
  const colors = useTheme();
  const { ground, tone } = KINDS[kind];
  const look = { backgroundColor: ground && colors[ground], minHeight: kind === 'filled' ? size.bar : size.target };
  return (
    <Touchable {...props} style={[styles.button, look, style]}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} align="center" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap[8],
    paddingHorizontal: gap[16],
    paddingVertical: gap[4],
    borderRadius: corner.card,
  },
  label: { flexShrink: 1 },
});
