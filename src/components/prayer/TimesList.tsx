import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { prayerDay } from '@/lib/prayer/prayerDay';
import { TIME_NAMES, type TimeName } from '@/lib/prayer/prayers';
import { nextPrayer } from '@/lib/prayer/upcoming';
import type { PrayerSetup } from '@/lib/prayer/usePrayerSetup';
import type { DateKey } from '@/lib/time/dateKey';
import { clockText, prayerText, timeNames } from '@/strings/prayer';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';

export const TIME_ICONS: Record<TimeName, IconName> = {
  fajr: 'cloudy-night-outline',
  sunrise: 'sunrise',
  dhuhr: 'sunny-outline',
  asr: 'partly-sunny-outline',
  maghrib: 'sunset',
  isha: 'moon-outline',
};

interface TimesListProps {
  setup: PrayerSetup;
  date: DateKey;
  /** A control at the end of a row. */
  accessoryOf?: (name: TimeName) => ReactNode;
}

/** A day's six times, with the next prayer marked if it is among them. */
export function TimesList({ setup: { calculation, now }, date, accessoryOf }: TimesListProps) {
  const colors = useTheme();
  const { times, estimated } = prayerDay(calculation, date);
  const next = nextPrayer(calculation, now);

  return (
    <View style={styles.list}>
      {TIME_NAMES.map((name) => {
        const isNext = next.date === date && next.prayer === name;
        const look = isNext ? ({ variant: 'strong', tone: 'currentText' } as const) : undefined;
        return (
          <View
            key={name}
            testID={`time-${name}`}
            style={[styles.row, isNext && { backgroundColor: colors.currentTint }]}
          >
            <View accessible style={styles.facts}>
              <Icon name={TIME_ICONS[name]} size={20} tone={isNext ? 'currentText' : 'action'} />
              <Text {...look} maxFontSizeMultiplier={1.6} style={layout.fill}>
                {timeNames[name]}
              </Text>
              <Text {...look} maxFontSizeMultiplier={1.6}>
                {clockText(times[name], calculation.tz)}
              </Text>
            </View>
            {accessoryOf && <View style={styles.accessory}>{accessoryOf(name)}</View>}
          </View>
        );
      })}
      {estimated && (
        <Text variant="caption" tone="textSecondary" style={styles.note}>
          {prayerText.estimated}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: gap[4] },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: corner.control },
  facts: { ...layout.row, flex: 1, gap: gap[12], minHeight: size.target, paddingHorizontal: gap[12] },
  accessory: { width: size.target },
  note: { paddingHorizontal: gap[12], paddingVertical: gap[8] },
});
