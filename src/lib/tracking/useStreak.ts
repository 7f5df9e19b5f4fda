import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { DateKey } from '@/lib/time/dateKey';
import { loadMonth, streakUntil } from './history';

export interface StreakState {
  /** Undefined until counted. */
  days?: number;
  failed: boolean;
  retry: () => void;
}

/** Counted each time the screen comes to the front: only other screens change it. */
export function useStreak(today: DateKey): StreakState {
  const [outcome, setOutcome] = useState<Omit<StreakState, 'retry'>>({ failed: false });
  const count = useCallback(() => {
    streakUntil(today, loadMonth).then(
      (days) => setOutcome({ days, failed: false }),
      () => setOutcome({ failed: true }),
    );
  }, [today]);
  useFocusEffect(count);
  return { ...outcome, retry: count };
}
