import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PRAYERS } from '@/lib/prayer/prayers';
import { useLoggedDay } from '@/lib/storage/useStored';
import type { DateKey } from '@/lib/time/dateKey';
import { logPrayer, prayerLog } from '@/lib/tracking/prayerLog';
import { homeText } from '@/strings/home';
import { timeNames } from '@/strings/prayer';
import { gap } from '@/theme/metrics';

export function PrayerChecklist({ date }: { date: DateKey }) {
  const logged = useLoggedDay(prayerLog, date);
  return (
    <View role="group" aria-label={homeText.prayersDone} style={styles.checklist}>
      {PRAYERS.map((prayer) => {
        const done = logged.includes(prayer);
        return (
          <Touchable
            key={prayer}
            role="checkbox"
            aria-checked={done}
            onPress={() => logPrayer(date, prayer, !done)}
            style={styles.prayer}
          >
            <Icon
              name={done ? 'checkmark-circle' : 'ellipse-outline'}
              size={30}
              tone={done ? 'success' : 'textQuiet'}
            />
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
              {timeNames[prayer]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: { flexDirection: 'row', paddingHorizontal: gap[4] },
  prayer: { flex: 1, alignItems: 'center', paddingVertical: gap[8] },
});
