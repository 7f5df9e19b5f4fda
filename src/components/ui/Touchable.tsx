import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The look while pressed. By default it dims. */
  pressedStyle?: ViewStyle;
}

const DIMMED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };

export function Touchable({ style, pressedStyle = DIMMED, role = 'button', disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && DISABLED]}
    />
  );
}
