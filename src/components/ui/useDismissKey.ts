import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useKeyboardKeys } from '@/lib/device/useKeyboardKeys';

/** Escape in a browser and the back button on Android. */
export function useDismissKey(dismiss: () => void, active: boolean): void {
  useKeyboardKeys({ Escape: dismiss }, active);

  const onBack = useEffectEvent(dismiss);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
