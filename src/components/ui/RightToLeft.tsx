import { Platform, View, type ViewProps } from 'react-native';

// Phones are forced right to left by the app's configuration. A browser needs this at each root.
const DIRECTION = Platform.OS === 'web' ? { dir: 'rtl' } : {};

export function RightToLeft(props: ViewProps) {
  return <View {...props} {...DIRECTION} />;
}
