import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadInterfaceFonts } from '@/lib/device/fonts';
import { openStorage } from '@/lib/storage/openStorage';
import { today } from '@/lib/time/useToday';

const LONGEST_SPLASH_MS = 2000;

void preventAutoHideAsync();

/** True once fonts and saved data are read, or the splash has had its time. Entries report their own failures. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setReady(true), LONGEST_SPLASH_MS);
    void Promise.allSettled([openStorage(today()), loadInterfaceFonts()]).then(() => setReady(true));
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}
