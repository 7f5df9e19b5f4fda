import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/theme/appearance';
import { DRAWN_ICONS } from './drawnIcons';
import type { Tone } from './Text';

type DrawnName = keyof typeof DRAWN_ICONS;

export type IconName = keyof typeof Ionicons.glyphMap | DrawnName;

const isDrawn = (name: IconName): name is DrawnName => name in DRAWN_ICONS;

/** The app is always right to left, so onward points left. */
export const ONWARD: IconName = 'chevron-back';
export const BACKWARD: IconName = 'chevron-forward';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'current';
}

export function Icon({ name, size = 22, tone = 'textSecondary' }: IconProps) {
  const color = useTheme()[tone];
  if (!isDrawn(name)) return <Ionicons name={name} size={size} color={color} aria-hidden />;
  const Drawn = DRAWN_ICONS[name];
  return <Drawn size={size} color={color} />;
}
