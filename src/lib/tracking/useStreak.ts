import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { DateKey } from '@/lib/time/dateKey';
import { loadMonth, streakUntil } from './history';

/** Counted each time the screen comes to the front: only other screens change it. */
export function useStreak(today: DateKey): { days?: number; failed: boolean; retry: () => void } {
  const [outcome, setOutcome] = useState<{ days?: number; failed: boolean }>({ failed: false });
  const count = useCallback(() => {
    streakUntil(today, loadMonth).then(
      (days) => setOutcome({ days, failed: false }),
      () => setOutcome({ failed: true }),
    );
  }, [today]);
  useFocusEffect(count);
  return { ...outcome, retry: count };
}
