import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '@/components/ui/layout';
import { haptics } from '@/lib/device/haptics';
import { chooseView, viewOf } from '@/lib/quran/reader/view';
import { setQuranFontPt, settings } from '@/lib/settings/settings';

const LEAVES_PRINT_AT_SCALE = 1.15;

function pinchGesture() {
  // An object, because the worklets plugin gives each callback its own copy of a captured variable.
  const pinch = { sizeAtScaleOne: 0 };
  return Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ scale }) => {
      pinch.sizeAtScaleOne = settings.get().quranFontPt / scale;
    })
    .onUpdate(({ scale }) => {
      if (viewOf(settings.get()) !== 'printed') setQuranFontPt(pinch.sizeAtScaleOne * scale);
    })
    .onEnd(({ scale }) => {
      // A printed page cannot grow, so enlarging it leads to flowing text.
      if (viewOf(settings.get()) === 'printed' && scale >= LEAVES_PRINT_AT_SCALE) chooseView('flowing');
      haptics.settle();
    });
}

export function PinchToResize({ listening, children }: { listening: boolean; children: ReactNode }) {
  const gesture = useMemo(() => (listening ? pinchGesture() : Gesture.Race()), [listening]);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.surface}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

// In a browser the detector sets these once the text is laid out, which would restyle every word.
const styles = StyleSheet.create({ surface: { flex: 1, touchAction: 'pan-y', userSelect: 'none' } });
