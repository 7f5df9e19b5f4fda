import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/lib/time/useClock';
import { homeText } from '@/strings/home';

const SECOND_MS = 1000;

/** The only thing that renders each second, and only while its screen is in front. */
export function Countdown({ until }: { until: number }) {
  const now = useClock(SECOND_MS, useIsFocused());
  const seconds = Math.max(0, (until - now) / SECOND_MS);
  return (
    <Text
      role="timer"
      aria-label={homeText.spokenCountdown(seconds)}
      variant="title"
      align="end"
      maxFontSizeMultiplier={1.2}
      style={styles.digits}
    >
      {homeText.countdown(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
