import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/lib/time/useToday';
import { useDailyProgress } from '@/lib/tracking/useDailyProgress';
import { common } from '@/strings/common';
import { homeText } from '@/strings/home';
import { gap } from '@/theme/metrics';
import { PrayerChecklist } from './PrayerChecklist';

function Progress({ label, to, done, goal }: { label: string; to: Href; done: number; goal: number }) {
  return (
    <Touchable
      role="link"
      aria-label={common.facts(label, common.outOf(done, goal))}
      onPress={() => router.navigate(to)}
      style={styles.progress}
    >
      <View style={layout.row}>
        <Text variant="secondary" style={layout.fill}>
          {label}
        </Text>
        <Text variant="secondary" tone="textSecondary">
          {common.outOf(done, goal)}
        </Text>
      </View>
      <ProgressBar label={label} done={done} goal={goal} />
    </Touchable>
  );
}

/** The day's prayers, wird and tasbih, by the device's date as every log is. */
export function TodayCard() {
  const today = useToday();
  const { pages, tasbih } = useDailyProgress(today);
  return (
    <Card title={homeText.today} style={styles.card}>
      <PrayerChecklist date={today} />
      <Progress label={homeText.wird} to="/quran" {...pages} />
      <Progress label={homeText.tasbih} to="/tasbih" {...tasbih} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: gap[8] },
  progress: { ...layout.margins, gap: gap[4], paddingVertical: gap[8] },
});
