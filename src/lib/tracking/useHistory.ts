import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { loadHistory, type History } from './history';

/** The whole history, read each time the screen comes to the front: only other screens change it. */
export function useHistory(): { history: History | undefined; failed: boolean; retry: () => void } {
  const [{ history, failed }, setOutcome] = useState<{ history?: History; failed: boolean }>({ failed: false });
  const load = useCallback(() => {
    loadHistory().then(
      (loaded) => setOutcome({ history: loaded, failed: false }),
      () => setOutcome({ failed: true }),
    );
  }, []);
  useFocusEffect(load);
  return { history, failed, retry: load };
}
