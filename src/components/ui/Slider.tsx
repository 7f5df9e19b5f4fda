import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { blend } from '@/theme/colors';
import { size } from '@/theme/metrics';

export function Slider({ label, style, ...props }: SliderProps & { label: string }) {
  const colors = useTheme();
  return (
    <NativeSlider
      {...props}
      // React Native translates `aria-label` only for its own components.
      accessibilityLabel={label}
      aria-valuemin={props.minimumValue}
      aria-valuemax={props.maximumValue}
      aria-valuenow={props.value}
      // The phones' sliders follow right-to-left themselves.
      inverted={Platform.OS === 'web'}
      tapToSeek
      minimumTrackTintColor={colors.action}
      maximumTrackTintColor={blend(colors.control, colors.page, 0.4)}
      thumbTintColor={colors.action}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
