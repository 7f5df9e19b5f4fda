import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { watchCompass } from '@/lib/device/compass';
import { onForegroundChange } from '@/lib/device/foreground';
import { haptics } from '@/lib/device/haptics';
import type { Coordinates } from '@/lib/places/place';
import { qiblaText } from '@/strings/qibla';
import { qiblaBearing } from './bearing';
import { afterHeading, STARTING, type CompassState } from './compassState';
import { earthFieldAt, headingOf } from './heading';

export type Compass = StoreApi<CompassState>;

// Silence is the only sign that every platform gives: iOS calls the magnetometer available without checking for one.
const MISSING_AFTER_MS = 2000;

function startSensing(compass: Compass, point: Coordinates): () => void {
  const bearing = qiblaBearing(point);
  const earth = earthFieldAt(point, Date.now());
  const silence = setTimeout(() => compass.setState({ status: 'missing' }), MISSING_AFTER_MS);

  const stopSensors = watchCompass((reading) => {
    clearTimeout(silence);
    const before = compass.getState();
    const after = afterHeading(before, headingOf(reading, earth), bearing);
    compass.setState(after);
    if (!after.found || before.found) return;
    haptics.success();
    AccessibilityInfo.announceForAccessibility(qiblaText.status.aligned);
  });

  return () => {
    clearTimeout(silence);
    stopSensors();
    compass.setState(STARTING);
  };
}

/** Senses while the screen is `active` and the app in front. It is a store, so that a reading renders no screen. */
export function useCompass({ lat, lon }: Coordinates, active: boolean): Compass {
  const [compass] = useState(() => createStore(() => STARTING));

  useEffect(() => {
    if (!active) return undefined;
    let stop: (() => void) | undefined = startSensing(compass, { lat, lon });
    const stopWatchingForeground = onForegroundChange((inForeground) => {
      stop?.();
      stop = inForeground ? startSensing(compass, { lat, lon }) : undefined;
    });
    return () => {
      stop?.();
      stopWatchingForeground();
    };
  }, [compass, lat, lon, active]);

  return compass;
}
