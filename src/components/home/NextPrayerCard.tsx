import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { nextPrayer } from '@/lib/prayer/upcoming';
import type { PrayerSetup } from '@/lib/prayer/usePrayerSetup';
import { common } from '@/strings/common';
import { homeText } from '@/strings/home';
import { clockText, timeNames } from '@/strings/prayer';
import { useTheme } from '@/theme/appearance';
import { gap } from '@/theme/metrics';
import { Countdown } from './Countdown';

export function NextPrayerCard({ setup: { calculation, now, today } }: { setup: PrayerSetup }) {
  const colors = useTheme();
  const { prayer, date, at } = nextPrayer(calculation, now);
  const clock = clockText(at, calculation.tz);
  return (
    <Card>
      <Touchable
        testID="next-prayer"
        onPress={() => router.push('/prayer')}
        style={styles.card}
        pressedStyle={{ backgroundColor: colors.actionTint }}
      >
        <View style={styles.line}>
          <Text variant="caption" tone="textSecondary" style={layout.fill}>
            {common.facts(homeText.nextPrayer, date > today ? homeText.tomorrowAt(clock) : clock)}
          </Text>
          <Text aria-hidden variant="caption" tone="textSecondary">
            {homeText.left}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="title" tone="currentText" maxFontSizeMultiplier={1.2}>
            {timeNames[prayer]}
          </Text>
          <Countdown until={at} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: gap[16], paddingVertical: gap[12] },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: gap[8],
  },
});
