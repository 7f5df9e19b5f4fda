import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import type { DateKey } from '@/lib/time/dateKey';
import { GOAL_KINDS } from '@/lib/tracking/goals';
import { useDailyProgress } from '@/lib/tracking/useDailyProgress';
import { common } from '@/strings/common';
import { statsText } from '@/strings/stats';
import { gap } from '@/theme/metrics';

/** Each goal with today's progress. Its row opens the editor. */
export function GoalsCard({ date }: { date: DateKey }) {
  const progress = useDailyProgress(date);
  return (
    <Card title={statsText.goals}>
      {GOAL_KINDS.map((kind) => (
        <View key={kind} testID={`goal-${kind}`}>
          <Row
            title={statsText.kinds[kind]}
            subtitle={`${statsText.today}: ${common.outOf(progress[kind].done, progress[kind].goal)}`}
            value={statsText.amount(kind, progress[kind].goal)}
            onPress={() => router.push(`/sheet/goal?kind=${kind}`)}
          />
          <View style={styles.bar}>
            <ProgressBar label={statsText.kinds[kind]} {...progress[kind]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { ...layout.margins, paddingBottom: gap[16] } });
