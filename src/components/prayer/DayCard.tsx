import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { hijriDate } from '@/lib/time/hijri';
import { zoneOffset } from '@/lib/time/zone';
import { common } from '@/strings/common';
import { fullDate, weekdayName } from '@/strings/dates';
import { hijriText, prayerText } from '@/strings/prayer';
import { gap } from '@/theme/metrics';
import { TimesList } from './TimesList';

/** A day's times under its Hijri and Gregorian dates. */
export function DayCard(props: ComponentProps<typeof TimesList>) {
  const { date, setup } = props;
  const hijri = hijriDate(date);
  const onDeviceClock = zoneOffset(setup.now, setup.place.tz) + new Date(setup.now).getTimezoneOffset() === 0;
  return (
    <Card note={onDeviceClock ? undefined : prayerText.otherZone(setup.place.name)}>
      <View style={styles.dates}>
        {hijri && <Text variant="strong">{hijriText(hijri)}</Text>}
        <Text variant="caption" tone="textSecondary">
          {common.facts(`${weekdayName(date)} ${fullDate(date)}`, setup.place.name)}
        </Text>
      </View>
      <TimesList {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ dates: { paddingHorizontal: gap[16], paddingTop: gap[12] } });
