import { useEffect, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { arabicDigits } from '@/lib/arabic/digits';
import { haptics } from '@/lib/device/haptics';
import { dateParts, shiftDate, type DateKey } from '@/lib/time/dateKey';
import { fullDate, weekdayName } from '@/strings/dates';
import { prayerText } from '@/strings/prayer';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

const REACH_DAYS = 30;
const DISTANCES = Array.from({ length: 2 * REACH_DAYS + 1 }, (_, at) => at - REACH_DAYS);
// Right to left, a browser counts its scroll position down from zero.
const SCROLL_SIGN = Platform.OS === 'web' ? -1 : 1;

interface DateStripProps {
  today: DateKey;
  /** Days after today. */
  chosen: number;
  onChoose: (distance: number) => void;
}

export function DateStrip({ today, chosen, onChoose }: DateStripProps) {
  const colors = useTheme();
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const onToday = chosen === 0;

  // Today is the middle cell, so it is the same distance from whichever end a platform measures.
  useEffect(() => {
    if (onToday) strip.current?.scrollTo({ x: (SCROLL_SIGN * (contentWidth - width)) / 2, animated: false });
  }, [onToday, width, contentWidth]);

  function choose(distance: number) {
    haptics.step();
    onChoose(distance);
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={prayerText.day}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.strip}
    >
      {DISTANCES.map((distance) => {
        const date = shiftDate(today, distance);
        const isChosen = distance === chosen;
        const text = {
          align: 'center',
          tone: isChosen ? 'action' : 'textSecondary',
          maxFontSizeMultiplier: 1.2,
        } as const;
        return (
          <Touchable
            key={distance}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${weekdayName(date)} ${fullDate(date)}`}
            onPress={() => choose(distance)}
            style={[styles.day, isChosen && { backgroundColor: colors.actionTint, borderColor: colors.action }]}
          >
            <Text variant="smallest" numberOfLines={1} {...text}>
              {distance === 0 ? prayerText.today : weekdayName(date)}
            </Text>
            <Text variant="strong" {...text}>
              {arabicDigits(dateParts(date).day)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  day: { width: 62, paddingVertical: gap[4], borderWidth: 1, borderColor: 'transparent', borderRadius: corner.card },
});
