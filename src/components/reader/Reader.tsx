import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LineTouch } from '@/components/quran/QuranLine';
import { Await } from '@/components/ui/Await';
import { layout } from '@/components/ui/layout';
import { useFirstFrameDrawn } from '@/components/ui/useFirstFrameDrawn';
import { useRecitedAyah } from '@/lib/audio/recitation';
import { haptics } from '@/lib/device/haptics';
import { ayahQuery } from '@/lib/quran/links';
import type { Address } from '@/lib/quran/reader/address';
import { viewOf } from '@/lib/quran/reader/view';
import { createVisit } from '@/lib/quran/reader/visit';
import { printedLines } from '@/lib/quran/typeset/loadMushaf';
import { wordInAyah, type Mushaf } from '@/lib/quran/typeset/mushaf';
import { settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { size } from '@/theme/metrics';
import { PinchToResize } from './PinchToResize';
import { PrintedPages } from './PrintedPages';
import { ReaderFooter } from './ReaderFooter';
import { ReaderHeader } from './ReaderHeader';
import { ScrollingText } from './ScrollingText';
import { useMarks } from './useMarks';
import { VisitKeeper, type OnSettled } from './VisitKeeper';

interface ReaderProps {
  mushaf: Mushaf;
  arrival: Address;
  onSettled: OnSettled;
}

export function Reader({ mushaf, arrival, onSettled }: ReaderProps) {
  const [visit] = useState(() => createVisit(mushaf, wordInAyah(mushaf, arrival.ayah, arrival.word)));
  const [controlsShown, setControlsShown] = useState(true);
  const [touch] = useState<LineTouch>(() => ({
    onPress: () => setControlsShown((shown) => !shown),
    onLongPress(ayah) {
      haptics.settle();
      router.navigate(`/sheet/ayah?${ayahQuery(ayah)}`);
    },
  }));
  const view = useStored(settings, viewOf);
  const recitedAyah = useRecitedAyah();
  const marks = useMarks(arrival, recitedAyah);
  const focused = useIsFocused();
  const drawn = useFirstFrameDrawn();

  // Taken from the window, so that the first frame is already the right one.
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(window.width - 2 * Math.max(insets.left, insets.right), size.column) - 2 * size.pageMargin;
  const height = window.height - insets.top - insets.bottom - size.bar;
  const shared = { visit, width, marks, touch, recitedAyah, focused };

  return (
    <View role="main" style={[layout.fill, { paddingTop: insets.top }]}>
      {drawn && <VisitKeeper visit={visit} onSettled={onSettled} />}
      <ReaderHeader visit={visit} controlsShown={controlsShown} />
      <PinchToResize listening={drawn}>
        {view === 'printed' ? (
          <View style={styles.aboveFooter}>
            <Await resource={printedLines}>
              {(print) => <PrintedPages {...shared} height={height - size.bar} print={print} />}
            </Await>
          </View>
        ) : (
          <ScrollingText key={view} {...shared} height={height} byAyah={view === 'byAyah'} />
        )}
      </PinchToResize>
      {controlsShown && <ReaderFooter filled={drawn} onTurn={view === 'printed' ? visit.turnPage : undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({ aboveFooter: { flex: 1, marginBottom: size.bar } });
