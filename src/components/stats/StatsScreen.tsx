import { Screen } from '@/components/ui/Screen';
import { useGrowingCount } from '@/components/ui/useGrowingCount';
import { useResource } from '@/lib/content/useResource';
import { useToday } from '@/lib/time/useToday';
import { useStreak } from '@/lib/tracking/useStreak';
import { statsText } from '@/strings/stats';
import { Charts } from './Charts';
import { GoalsCard } from './GoalsCard';
import { calendar, Heatmap } from './Heatmap';
import { Streak } from './Streak';

export function StatsScreen() {
  const date = useToday();
  const streak = useStreak(date);
  const { value, failed } = useResource(calendar);
  const topIsDone = (value !== undefined || failed) && (streak.days !== undefined || streak.failed);
  // The charts are out of view at first, and loading Skia for them would hold up what is in view.
  const chartsDue = useGrowingCount(0, topIsDone ? 1 : 0) > 0;
  return (
    <Screen title={statsText.title} parent="/more">
      <GoalsCard date={date} />
      <Heatmap date={date}>
        <Streak {...streak} />
      </Heatmap>
      {chartsDue && <Charts date={date} />}
    </Screen>
  );
}
