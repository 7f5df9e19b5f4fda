import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { corner, size } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone | 'current';
  /** Draws a ring around the icon. */
  outlined?: boolean;
}

export function IconButton({ icon, label, tone, outlined = false, style, ...props }: IconButtonProps) {
  const colors = useTheme();
  const glyph = <Icon name={icon} tone={tone} size={outlined ? 20 : 22} />;
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.target, style]}
      pressedStyle={{ backgroundColor: colors.actionTint }}
    >
      {outlined ? <View style={[styles.ring, { borderColor: colors.outline }]}>{glyph}</View> : glyph}
    </Touchable>
  );
}

const round = { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill } as const;

const styles = StyleSheet.create({
  target: { ...round, width: size.target, height: size.target },
  ring: { ...round, width: 38, height: 38, borderWidth: 1 },
});
