import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { mayAnimate } from '@/lib/device/motion';
import { useKeyboardKeys } from '@/lib/device/useKeyboardKeys';
import { isPage, pageOf } from '@/lib/quran/structure';
import { firstWordOf } from '@/lib/quran/typeset/mushaf';
import type { PrintedLines } from '@/lib/quran/typeset/printedPage';
import { spring } from '@/theme/metrics';
import { PrintedSheet } from './PrintedSheet';
import { useFollowRecitation, useOnBookmarkSet } from './useAyahEvents';
import type { ViewProps } from './viewProps';

// A drag turns the page once it would cover this share of the screen, its speed included.
const TURNING_SHARE = 0.22;
const COASTING_SECONDS = 0.12;

const SETTLE = { ...spring, overshootClamping: true, useNativeDriver: Platform.OS !== 'web' };
const OUT_OF_REACH = { 'aria-hidden': true, ...(Platform.OS === 'web' && { inert: true }) };

/** The printed pages side by side, the next to the left. Transforms place them, since those mean the same everywhere. */
export function PrintedPages({
  visit,
  width,
  height,
  marks,
  touch,
  recitedAyah,
  focused,
  print,
}: ViewProps & { print: PrintedLines }) {
  const { mushaf } = visit;
  const page = useStore(visit.store, ({ ayah }) => pageOf(ayah));
  const stride = useWindowDimensions().width;
  const [measuredHeight, setMeasuredHeight] = useState(height);
  const [shift] = useState(() => new Animated.Value(page * stride));
  const lastStride = useRef(stride);
  // The neighbours are drawn after the page itself.
  const centre = useDeferredValue(page, 0);

  useEffect(() => {
    const toValue = page * stride;
    if (mayAnimate() && stride === lastStride.current) Animated.spring(shift, { ...SETTLE, toValue }).start();
    else shift.setValue(toValue);
    lastStride.current = stride;
  }, [shift, page, stride]);

  const isOnPage = (ayah: number) => pageOf(ayah) === page;
  const show = (ayah: number) => visit.moveTo(firstWordOf(mushaf, ayah));
  useOnBookmarkSet((ayah) => isOnPage(ayah) && show(ayah));
  useFollowRecitation(recitedAyah, isOnPage, show);

  const onward = () => visit.turnPage(1);
  const backward = () => visit.turnPage(-1);
  useKeyboardKeys(
    {
      ArrowLeft: onward,
      ArrowDown: onward,
      PageDown: onward,
      ArrowRight: backward,
      ArrowUp: backward,
      PageUp: backward,
    },
    focused,
  );

  // A mouse ends its drag with a click, which is no tap.
  const [pointer] = useState(() => {
    let dragged = false;
    return {
      setDragged: (value: boolean) => void (dragged = value),
      touch: { ...touch, onPress: () => dragged || touch.onPress() },
    };
  });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .onBegin(() => pointer.setDragged(false))
    .onStart(() => pointer.setDragged(true))
    .onUpdate(({ translationX }) => shift.setValue(page * stride + translationX))
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = translationX + velocityX * COASTING_SECONDS;
      const by = Math.sign(reach);
      if (completed && Math.abs(reach) > Math.min(stride, 480) * TURNING_SHARE && isPage(page + by)) visit.turnPage(by);
      else Animated.spring(shift, { ...SETTLE, toValue: page * stride }).start();
    });

  const drawn = [...new Set([page, ...(centre === 0 ? [] : [centre - 1, centre, centre + 1])])]
    .filter(isPage)
    .sort((a, b) => a - b);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View style={styles.window} onLayout={({ nativeEvent: { layout } }) => setMeasuredHeight(layout.height)}>
        {drawn.map((each) => (
          <Animated.View
            key={each}
            {...(each === page ? {} : OUT_OF_REACH)}
            style={[StyleSheet.absoluteFill, { transform: [{ translateX: Animated.subtract(shift, each * stride) }] }]}
          >
            <PrintedSheet
              page={each}
              height={measuredHeight}
              touch={pointer.touch}
              {...{ mushaf, print, width, marks }}
            />
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
