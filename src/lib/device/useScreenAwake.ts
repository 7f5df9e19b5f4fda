import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { onForegroundChange } from './foreground';

// Browsers and battery savers may refuse, and the screen then only dims as usual.
const ignoreRefusal = () => undefined;

export function useScreenAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return undefined;
    const hold = () => void activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    hold();
    // A browser drops the lock whenever the page is hidden.
    const stopWatching = onForegroundChange((inForeground) => inForeground && hold());
    return () => {
      stopWatching();
      deactivateKeepAwake(tag).catch(ignoreRefusal);
    };
  }, [active, tag]);
}
