import { useCallback, useSyncExternalStore } from 'react';
import { onForegroundChange } from '@/lib/device/foreground';

function watchClock(stepMs: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
    onTick();
  }
  tick();
  const stopWatchingForeground = onForegroundChange(tick);
  return () => {
    clearTimeout(timer);
    stopWatchingForeground();
  };
}

/** The time, rounded down to a whole step. While `running`, each step renders the caller again. */
export function useClock(stepMs: number, running = true): number {
  const subscribe = useCallback(
    (onTick: () => void) => (running ? watchClock(stepMs, onTick) : () => undefined),
    [stepMs, running],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs) * stepMs);
}
