import type { Place } from '@/lib/places/place';
import { useStored } from '@/lib/storage/useStored';
import type { DateKey } from '@/lib/time/dateKey';
import { useClock } from '@/lib/time/useClock';
import { dateIn, MINUTE_MS } from '@/lib/time/zone';
import { calculationAt, placeOf } from './calculation';
import type { Calculation } from './prayerDay';
import { prayerSettings } from './prayerSettings';

export interface PrayerSetup {
  place: Place;
  calculation: Calculation;
  /** The start of this minute. Every time is a whole minute, so this tells exactly which have passed. */
  now: number;
  /** The date at the place, which may not be the device's. */
  today: DateKey;
}

/** What a screen needs to show times, or `undefined` while there is no location. */
export function usePrayerSetup(): PrayerSetup | undefined {
  const chosen = useStored(prayerSettings);
  const now = useClock(MINUTE_MS);
  const place = placeOf(chosen);
  if (!place) return undefined;
  return { place, calculation: calculationAt(place, chosen), now, today: dateIn(now, place.tz) };
}
