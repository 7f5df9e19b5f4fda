import { router, useIsFocused } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Divider } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { groupedDigits } from '@/lib/arabic/digits';
import { useScreenAwake } from '@/lib/device/useScreenAwake';
import { useLoggedDay, useStored } from '@/lib/storage/useStored';
import { useToday } from '@/lib/time/useToday';
import { tasbih } from '@/lib/tracking/tasbih';
import { tasbihCount, tasbihLog } from '@/lib/tracking/tasbihLog';
import { tasbihText } from '@/strings/tasbih';
import { gap } from '@/theme/metrics';
import { Figure, Picker } from './cells';
import { ResetButton } from './ResetButton';
import { TapArea } from './TapArea';

export function TasbihScreen() {
  const { phrase, target, totalCount } = useStored(tasbih);
  const date = useToday();
  const day = useLoggedDay(tasbihLog, date);
  const count = tasbihCount(day);
  useScreenAwake(useIsFocused());

  return (
    <Screen
      title={tasbihText.title}
      parent="/adhkar"
      scrolls={false}
      actions={<ResetButton key={date} date={date} count={count} />}
    >
      <ScrollView style={styles.details} contentContainerStyle={styles.margins}>
        <Card>
          <View style={styles.cells}>
            <Figure testID="tasbih-today" label={tasbihText.today} value={groupedDigits(count)} />
            <Figure testID="tasbih-total" label={tasbihText.total} value={groupedDigits(totalCount)} />
          </View>
          <Divider />
          <View style={styles.cells}>
            <Picker
              label={tasbihText.phrase}
              value={tasbihText.phrases[phrase]}
              onPress={() => router.push('/sheet/tasbih-phrase')}
            />
            <Picker
              label={tasbihText.target}
              value={groupedDigits(target)}
              onPress={() => router.push('/sheet/tasbih-target')}
            />
          </View>
        </Card>
      </ScrollView>
      {/* Outside the scrolling part, where a slip of the thumb would turn a tap into a scroll. */}
      <TapArea phrase={phrase} count={day.counts[phrase] ?? 0} target={target} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  margins: { ...layout.margins, paddingTop: gap[8] },
  cells: { flexDirection: 'row' },
});
