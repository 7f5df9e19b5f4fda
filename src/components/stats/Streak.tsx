import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { StreakState } from '@/lib/tracking/useStreak';
import { common } from '@/strings/common';
import { statsText } from '@/strings/stats';

export function Streak({ days, failed, retry }: StreakState) {
  if (failed) return <Banner failure text={common.readFailed} action={{ label: common.retry, run: retry }} />;
  return (
    <Text testID="streak" variant="strong" aria-busy={days === undefined}>
      {days === undefined ? statsText.countingStreak : statsText.streak(days)}
    </Text>
  );
}
