import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { mayAnimate } from '@/lib/device/motion';
import { useKeyboardKeys } from '@/lib/device/useKeyboardKeys';
import { createScrollDriver } from '@/lib/quran/reader/scrollDriver';
import { createScroller } from '@/lib/quran/reader/scroller';
import type { AyahId } from '@/lib/quran/structure';
import { ayahByAyah, flowingText } from '@/lib/quran/typeset/flows';
import { lineHeightAt } from '@/lib/quran/typeset/rows';
import { settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { Rows } from './Rows';
import { useFollowRecitation, useOnBookmarkSet } from './useAyahEvents';
import type { ViewProps } from './viewProps';

/** Flowing text, or ayah by ayah: a window of rows over one scroll view. */
export function ScrollingText({
  visit,
  width,
  height,
  marks,
  touch,
  recitedAyah,
  focused,
  byAyah,
}: ViewProps & { byAyah: boolean }) {
  const fontSize = useStored(settings, ({ quranFontPt }) => quranFontPt);
  const scrollView = useRef<ScrollView>(null);

  const [{ scroller, driver, noteHeights, flowFor }] = useState(() => {
    const noteHeights = new Map<AyahId, number>();
    const flowFor = (fontSize: number, width: number) => {
      const typesetting = { mushaf: visit.mushaf, fontSize, width };
      return byAyah ? ayahByAyah(typesetting, noteHeights) : flowingText(typesetting);
    };
    const { word } = visit.store.getState();
    const scroller = createScroller({
      flow: flowFor(fontSize, width),
      word,
      viewportHeight: height,
      onPlace: visit.moveTo,
    });
    return { scroller, driver: createScrollDriver(scroller), noteHeights, flowFor };
  });
  const { flow, rows, contentHeight, jump } = useStore(scroller.store);
  // Phones draw their first frame here, before the first jump can reach them.
  const [firstOffset] = useState({ x: 0, y: jump.offset });
  // On Android a scroll would win over an upright pinch, and cancel it.
  const [yieldsToPinch, setYieldsToPinch] = useState(false);

  function setFingers(count: number) {
    driver.setTouching(count > 0);
    setYieldsToPinch(Platform.OS === 'android' && count > 1);
  }

  useLayoutEffect(() => {
    const current = scroller.store.getState().flow.typesetting;
    if (current.fontSize === fontSize && current.width === width) return;
    scroller.reflow(flowFor(fontSize, width));
    driver.restLater();
  }, [scroller, driver, flowFor, fontSize, width]);

  useLayoutEffect(() => {
    driver.jumpingTo(jump.offset);
    scrollView.current?.scrollTo({ y: jump.offset, animated: false });
  }, [driver, jump]);

  useEffect(() => driver.stop, [driver]);

  useOnBookmarkSet(scroller.holdAyah);
  useFollowRecitation(recitedAyah, scroller.isOnScreen, (ayah) => {
    const glideTo = driver.isBusy() ? undefined : scroller.reveal(ayah, mayAnimate());
    if (glideTo !== undefined) scrollView.current?.scrollTo({ y: glideTo, animated: true });
  });

  const line = lineHeightAt(fontSize);
  const screenful = Math.max(line, height - 3 * line);
  useKeyboardKeys(
    {
      ArrowDown: () => scroller.stepBy(line),
      ArrowUp: () => scroller.stepBy(-line),
      PageDown: () => scroller.stepBy(screenful),
      PageUp: () => scroller.stepBy(-screenful),
    },
    focused,
  );

  function onNotesHeight(ayah: AyahId, measured: number) {
    noteHeights.set(ayah, measured);
    scroller.remeasured();
    driver.restLater();
  }

  // Android clamps a jump to the content's old height, so it is repeated once that has changed.
  function repeatJump() {
    const y = driver.awaitedOffset();
    if (y !== undefined) scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="reader-scroll"
      showsVerticalScrollIndicator={false}
      contentOffset={firstOffset}
      scrollEnabled={!yieldsToPinch}
      scrollsToTop={false}
      scrollEventThrottle={1}
      // A browser sends a last event after the view is removed, with no height and an offset of zero.
      onScroll={({ nativeEvent: { layoutMeasurement, contentOffset } }) =>
        layoutMeasurement.height > 0 && driver.scrolled(contentOffset.y)
      }
      onLayout={({ nativeEvent: { layout } }) => scroller.resize(layout.height)}
      onContentSizeChange={repeatJump}
      onTouchStart={({ nativeEvent }) => setFingers(nativeEvent.touches.length)}
      onTouchEnd={({ nativeEvent }) => setFingers(nativeEvent.touches.length)}
      onTouchCancel={() => setFingers(0)}
      onScrollBeginDrag={() => driver.setTouching(true)}
      onScrollEndDrag={() => driver.setTouching(false)}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={touch.onPress}
        style={[styles.sheet, { height: contentHeight }]}
      >
        <View style={{ width: flow.typesetting.width, height: contentHeight }}>
          <Rows continues {...{ rows, marks, touch, onNotesHeight }} typesetting={flow.typesetting} />
        </View>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { alignItems: 'center', overflow: 'hidden', cursor: 'auto', outlineWidth: 0, outlineStyle: 'solid' },
});
