import type { Place } from '@/lib/places/place';
import { defaultMadhab, defaultMethod } from './methods';
import type { Calculation } from './prayerDay';
import { NO_OFFSETS } from './prayers';
import type { PrayerSettings } from './prayerSettings';

type Choices = Pick<PrayerSettings, 'method' | 'madhab' | 'offsets'>;

/** The device's position in GPS mode, and otherwise the chosen city. */
export const placeOf = ({ locationMode, position, city }: PrayerSettings): Place | null =>
  (locationMode === 'gps' ? position : null) ?? city;

/** What the user left unchosen follows the place's country. */
export function calculationAt({ lat, lon, tz, country }: Omit<Place, 'name'>, choices?: Choices): Calculation {
  return {
    lat,
    lon,
    tz,
    method: choices?.method ?? defaultMethod(country),
    madhab: choices?.madhab ?? defaultMadhab(country),
    offsets: choices?.offsets ?? NO_OFFSETS,
  };
}
