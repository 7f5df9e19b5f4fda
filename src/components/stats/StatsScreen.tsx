import { Spinner } from '@/components/ui/Await';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/lib/time/useToday';
import { useHistory } from '@/lib/tracking/useHistory';
import { common } from '@/strings/common';
import { statsText } from '@/strings/stats';
import { Charts } from './Charts';
import { GoalsCard } from './GoalsCard';
import { Heatmap } from './Heatmap';

export function StatsScreen() {
  const date = useToday();
  const { history, failed, retry } = useHistory();
  return (
    <Screen title={statsText.title} parent="/more">
      <GoalsCard date={date} />
      {history && <Heatmap history={history} date={date} />}
      {history && <Charts history={history} date={date} />}
      {failed && <Banner failure text={common.readFailed} action={{ label: common.retry, run: retry }} />}
      {!history && !failed && <Spinner />}
    </Screen>
  );
}
