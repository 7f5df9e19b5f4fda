import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/theme/appearance';
import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

/** The app is always right to left, so onward points left. */
export const ONWARD: IconName = 'chevron-back';
export const BACKWARD: IconName = 'chevron-forward';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'current';
}

export function Icon({ name, size = 22, tone = 'textSecondary' }: IconProps) {
  return <Ionicons name={name} size={size} color={useTheme()[tone]} aria-hidden />;
}
