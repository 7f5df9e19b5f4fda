import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SkiaModule } from '@/components/ui/WithSkia';
import type { Compass } from '@/lib/qibla/useCompass';
import { qiblaText } from '@/strings/qibla';
import { duration } from '@/theme/metrics';
import { DialFace } from './DialFace';

const GLIDE = { duration: duration.sensor, easing: Easing.linear, useNativeDriver: Platform.OS !== 'web' };
const CARDINAL_INSET = 34;
export const POINTER_SIZE = 24;

/** Follows the heading without rendering. */
function useRotation(compass: Compass) {
  const [heading] = useState(() => new Animated.Value(compass.getState().heading ?? 0));
  useEffect(
    () =>
      compass.subscribe(({ heading: toValue }) => {
        if (toValue !== undefined) Animated.timing(heading, { ...GLIDE, toValue }).start();
      }),
    [compass, heading],
  );
  return heading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] });
}

interface DialProps {
  skia: SkiaModule;
  compass: Compass;
  bearing: number;
  diameter: number;
}

/** Turns under a fixed pointer. Everything is placed by rotation, which right-to-left does not mirror. */
export function Dial({ skia, compass, bearing, diameter }: DialProps) {
  const rotate = useRotation(compass);
  const aligned = useStore(compass, ({ status }) => status === 'aligned');
  return (
    <View style={styles.dial}>
      <Icon name="caret-down" size={POINTER_SIZE} tone={aligned ? 'success' : 'text'} />
      <Animated.View testID="qibla-dial" style={{ width: diameter, height: diameter, transform: [{ rotate }] }}>
        <DialFace skia={skia} diameter={diameter} bearing={bearing} aligned={aligned} />
        {qiblaText.cardinals.map((name, at) => (
          <View
            key={name}
            aria-hidden
            style={[
              styles.cardinal,
              { transform: [{ rotate: `${at * 90}deg` }, { translateY: CARDINAL_INSET - diameter / 2 }] },
            ]}
          >
            <Text variant="label" tone={at === 0 ? 'action' : 'textSecondary'} maxFontSizeMultiplier={1}>
              {name}
            </Text>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turned square must not widen the page.
  dial: { alignItems: 'center', overflow: 'hidden' },
  cardinal: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
