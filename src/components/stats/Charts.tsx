import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import type { DateKey } from '@/lib/time/dateKey';
import { GOAL_KINDS } from '@/lib/tracking/goals';
import { recentTotals, type Period, type Total } from '@/lib/tracking/history';
import { useRecentHistory } from '@/lib/tracking/useHistory';
import { common } from '@/strings/common';
import { statsText } from '@/strings/stats';
import { gap } from '@/theme/metrics';
import { fonts } from '@/theme/type';
import { Bars } from './Bars';

const PERIODS = (['day', 'week'] as const).map((value) => ({ value, label: statsText.periods[value] }));

/** What a bar shows, as text under it and in full for a screen reader. */
function BarText({ period, start, done, goal }: Total & { period: Period }) {
  const spoken = common.facts(statsText.barName(period, start), common.outOf(done, goal));
  return (
    <View accessible role="img" aria-label={spoken} style={layout.fill}>
      <Text variant="smallest" align="center" maxFontSizeMultiplier={1.15} style={styles.value}>
        {statsText.barValue(done)}
      </Text>
      <Text variant="smallest" tone="textSecondary" align="center" maxFontSizeMultiplier={1.15}>
        {statsText.barLabel(period, start)}
      </Text>
    </View>
  );
}

export function Charts({ date }: { date: DateKey }) {
  const history = useRecentHistory(date);
  const [period, setPeriod] = useState<Period>('day');
  return (
    <View style={layout.stack}>
      <Segments label={statsText.period} options={PERIODS} value={period} onChange={setPeriod} />
      {GOAL_KINDS.map((kind) => {
        const totals = recentTotals(history, kind, period, date);
        return (
          <Card key={kind} padded testID={`chart-${kind}`} title={statsText.kinds[kind]}>
            {totals.every(({ done }) => done === 0) ? (
              <Text variant="secondary" tone="textSecondary">
                {statsText.nothingYet[kind]}
              </Text>
            ) : (
              <>
                <Bars totals={totals} />
                <View style={styles.columns}>
                  {totals.map((total) => (
                    <BarText key={total.start} period={period} {...total} />
                  ))}
                </View>
              </>
            )}
          </Card>
        );
      })}
      <Text variant="caption" tone="textSecondary">
        {statsText.chartNote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginTop: -gap[8] },
  value: { fontFamily: fonts.strong },
});
