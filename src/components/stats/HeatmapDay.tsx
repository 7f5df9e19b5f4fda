import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { dateParts, type DateKey } from '@/lib/time/dateKey';
import { common } from '@/strings/common';
import { dayAndMonth } from '@/strings/dates';
import { statsText } from '@/strings/stats';
import { useTheme } from '@/theme/appearance';
import { blend } from '@/theme/colors';
import { corner } from '@/theme/metrics';

// By goals met. The deepest still leaves the day's number its contrast.
const GREEN_SHARES = [0, 0.12, 0.23, 0.34];

export function HeatmapDay({ date, met, isToday }: { date: DateKey; met: number; isToday: boolean }) {
  const colors = useTheme();
  const look = {
    backgroundColor: blend(colors.success, colors.card, itemAt(GREEN_SHARES, met)),
    borderColor: isToday ? colors.current : 'transparent',
  };
  const spoken = common.facts(dayAndMonth(date), itemAt(statsText.goalsMet, met));
  return (
    <View accessible role="img" aria-label={spoken} style={[styles.day, look]}>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
        {arabicDigits(dateParts(date).day)}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: met }, (_, at) => (
          <View key={at} style={[styles.dot, { backgroundColor: colors.success }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { width: '90%', paddingBottom: 4, borderWidth: 2, borderRadius: corner.control },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 2, height: 5 },
  dot: { width: 5, borderRadius: corner.pill },
});
