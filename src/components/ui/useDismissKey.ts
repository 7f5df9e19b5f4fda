import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Escape in a browser and the back button on Android. */
export function useDismissKey(dismiss: () => void, active = true): void {
  const onKey = useEffectEvent(dismiss);
  useEffect(() => {
    if (!active) return undefined;
    if (Platform.OS === 'web') {
      const listener = (event: KeyboardEvent) => event.key === 'Escape' && onKey();
      window.addEventListener('keydown', listener);
      return () => window.removeEventListener('keydown', listener);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onKey();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
