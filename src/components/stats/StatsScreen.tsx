import { Screen } from '@/components/ui/Screen';
import { useGrowingCount } from '@/components/ui/useGrowingCount';
import { useResource } from '@/lib/content/useResource';
import { useToday } from '@/lib/time/useToday';
import { statsText } from '@/strings/stats';
import { Charts } from './Charts';
import { GoalsCard } from './GoalsCard';
import { calendar, Heatmap } from './Heatmap';

export function StatsScreen() {
  const date = useToday();
  const { value, failed } = useResource(calendar);
  // The charts are out of view at first, and loading Skia for them would hold up the calendar.
  const chartsDue = useGrowingCount(0, value || failed ? 1 : 0) > 0;
  return (
    <Screen title={statsText.title} parent="/more">
      <GoalsCard date={date} />
      <Heatmap date={date} />
      {chartsDue && <Charts date={date} />}
    </Screen>
  );
}
