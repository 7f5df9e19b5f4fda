import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useGrowingCount } from '@/components/ui/useGrowingCount';
import { adhkarLog, countDhikr, countsIn, nextUnfinished, setCounts, unfinishedIn } from '@/lib/adhkar/adhkarLog';
import type { Chapter } from '@/lib/adhkar/chapters';
import { itemAt } from '@/lib/content/itemAt';
import { haptics } from '@/lib/device/haptics';
import { showNotice } from '@/lib/notices/notices';
import type { MushafText } from '@/lib/quran/words';
import { useLoggedDay } from '@/lib/storage/useStored';
import { today, useToday } from '@/lib/time/useToday';
import { adhkarText } from '@/strings/adhkar';
import { common } from '@/strings/common';
import { gap } from '@/theme/metrics';
import { DhikrCard } from './DhikrCard';
import { useCardScroll } from './useCardScroll';

const FIRST_CARDS = 3;
// Scrolling to a card needs a screenful below it, even of the shortest cards.
const CARDS_A_SCREEN = 6;

interface ChapterCountersProps {
  chapter: Chapter;
  mushaf: MushafText;
  /** The place to open at, instead of the first unfinished dhikr. */
  openAt?: number;
}

export function ChapterCounters({ chapter, mushaf, openAt }: ChapterCountersProps) {
  const date = useToday();
  const day = useLoggedDay(adhkarLog, date);
  const [lastCounted, setLastCounted] = useState({ date, place: openAt ?? 0 });
  const current = nextUnfinished(day, chapter, lastCounted.date === date ? lastCounted.place : 0);
  const opensAt = openAt ?? current ?? 0;
  const { scroller, measure, scrollTo } = useCardScroll(opensAt);
  const counts = countsIn(day, chapter);
  const total = chapter.adhkar.length;
  const drawn = useGrowingCount(opensAt === 0 ? FIRST_CARDS : opensAt + CARDS_A_SCREEN, total);

  function count(place: number) {
    const now = today();
    const isUnfinished = () => unfinishedIn(adhkarLog.get(now), chapter).includes(place);
    if (!isUnfinished()) return;
    countDhikr(now, chapter, place);
    setLastCounted({ date: now, place });
    if (isUnfinished()) return haptics.step();
    haptics.success();
    scrollTo(nextUnfinished(adhkarLog.get(now), chapter, place) ?? total);
  }

  // The adhkar after prayer are said five times a day.
  function restart() {
    setCounts(date, chapter, []);
    setLastCounted({ date, place: 0 });
    scrollTo(0);
    showNotice(adhkarText.restarted, { label: common.undo, run: () => setCounts(date, chapter, counts) });
  }

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar label={adhkarText.progress} done={total - unfinishedIn(day, chapter).length} goal={total} />
      </View>
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.cards}>
        {chapter.adhkar.slice(0, drawn).map((dhikr, place) => (
          <View key={place} onLayout={(event) => measure(place, event)} style={styles.card}>
            <DhikrCard
              dhikr={dhikr}
              mushaf={mushaf}
              count={itemAt(counts, place)}
              current={place === current}
              onCount={() => count(place)}
            />
          </View>
        ))}
        {drawn === total && (
          <View style={layout.stack}>
            {current === undefined && <Banner icon="checkmark-circle-outline" text={adhkarText.finished} />}
            <Button icon="refresh" label={adhkarText.restart} disabled={!counts.some(Boolean)} onPress={restart} />
          </View>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { ...layout.margins, paddingBottom: gap[12] },
  cards: { ...layout.margins, paddingBottom: gap[24] },
  card: { paddingBottom: gap[12] },
});
