import { createStore } from 'zustand/vanilla';
import { onForegroundChange } from '@/lib/device/foreground';
import { readPosition } from '@/lib/device/position';
import type { PositionFailure } from '@/lib/device/positionSource';
import { changePrayerSettings, prayerSettings } from '@/lib/prayer/prayerSettings';
import { KAABA } from '@/lib/qibla/bearing';
import { deviceZone } from '@/lib/time/zone';
import { cityList } from './cities';
import { distanceKm } from './distance';
import { coordinatesSchema, type Coordinates, type Place } from './place';
import { placeAt } from './placeAt';

/** The last attempt to follow the device found no position, so the times are those of an earlier one. */
export const positionIsStale = createStore<boolean>(() => false);

// The one search that may still change the location. While it is set, the changes it makes start no other.
let search: Promise<Place | PositionFailure> | undefined;

/** A kilometre moves a time by seconds. Near the Kaaba, much less than that turns the qibla. */
function hasMoved(from: Coordinates, to: Coordinates): boolean {
  const toleranceKm = Math.min(1, Math.max(0.05, distanceKm(to, KAABA) / 50));
  return distanceKm(from, to) > toleranceKm;
}

async function findDevice(mayPrompt: boolean): Promise<Place | PositionFailure> {
  try {
    const fix = await readPosition({ mayPrompt });
    if (typeof fix === 'string') return fix;
    const point = coordinatesSchema.parse(fix);
    const { position } = prayerSettings.get();
    return position && !hasMoved(position, point) ? position : placeAt(await cityList.load(), point, deviceZone());
  } catch {
    return 'unavailable';
  }
}

export function chooseCity(city: Place): void {
  search = undefined;
  positionIsStale.setState(false);
  changePrayerSettings({ onboarded: true, locationMode: 'manual', city, position: null });
}

/** Asks for permission and switches to GPS mode, unless a city is chosen first. */
export async function switchToDeviceLocation(): Promise<'located' | 'overruled' | PositionFailure> {
  const own = (search = findDevice(true));
  const found = await own;
  if (search !== own) return 'overruled';
  if (typeof found !== 'string') {
    positionIsStale.setState(false);
    changePrayerSettings({ onboarded: true, locationMode: 'gps', position: found });
  }
  search = undefined;
  return typeof found === 'string' ? found : 'located';
}

async function refreshPosition() {
  if (search || prayerSettings.get().locationMode !== 'gps') return;
  const own = (search = findDevice(false));
  const found = await own;
  if (search !== own) return;
  positionIsStale.setState(found === 'unavailable');
  const position = found === 'refused' ? null : found;
  if (position !== 'unavailable' && position !== prayerSettings.get().position) changePrayerSettings({ position });
  search = undefined;
}

/** In GPS mode, looks again at launch, on each return to the app and after a restore. Returns what stops it. */
export function followTraveller(): () => void {
  void refreshPosition();
  const stopWatchingForeground = onForegroundChange((inForeground) => inForeground && void refreshPosition());
  const stopWatchingSettings = prayerSettings.store.subscribe(({ value }, { value: before }) => {
    if (value.position !== before.position || value.locationMode !== before.locationMode) void refreshPosition();
  });
  return () => {
    stopWatchingForeground();
    stopWatchingSettings();
  };
}
