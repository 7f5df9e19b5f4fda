import { Platform, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useAppearance } from '@/theme/appearance';
import { textVariants, type TextVariant } from '@/theme/type';

export type Tone =
  'text' | 'textSecondary' | 'textQuiet' | 'action' | 'onAction' | 'currentText' | 'success' | 'danger';

// Under right-to-left, phones read left and right as start and end. Browsers read them as sides.
const ALIGNMENTS = {
  start: Platform.OS === 'web' ? 'right' : 'left',
  end: Platform.OS === 'web' ? 'left' : 'right',
  center: 'center',
} as const satisfies Record<string, TextStyle['textAlign']>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: keyof typeof ALIGNMENTS;
}

export const LARGEST_SCALE = 2;

/** `maxFontSizeMultiplier` bounds the app's scale and the system's together, since they multiply. */
export function Text({
  variant = 'body',
  tone = 'text',
  align = 'start',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors, textScale } = useAppearance();
  const largest = maxFontSizeMultiplier ?? LARGEST_SCALE;
  const scale = Math.min(textScale, largest);
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const base: TextStyle = {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale),
    color: colors[tone],
    textAlign: ALIGNMENTS[align],
    writingDirection: 'rtl',
  };
  // React Native reads `aria-live` on views but not on text.
  const live = props['aria-live'] === 'polite' ? 'polite' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={largest / scale}
      accessibilityLiveRegion={live}
      {...props}
      style={[base, style]}
    />
  );
}

/** A run inside a `Text`, marked as a search match. Mark whole words, or their letters lose their joins. */
export function Highlight({ children }: { children: string }) {
  const { colors } = useAppearance();
  return <NativeText style={{ color: colors.currentText, backgroundColor: colors.currentTint }}>{children}</NativeText>;
}
