import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The look while pressed. By default it dims. */
  pressedStyle?: ViewStyle;
  /** The look while disabled. By default it fades. */
  disabledStyle?: ViewStyle | null;
}

const DIMMED = { opacity: 0.6 };
export const FADED = { opacity: 0.45 };

export function Touchable({
  style,
  pressedStyle = DIMMED,
  disabledStyle = FADED,
  role = 'button',
  disabled,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && disabledStyle]}
    />
  );
}
