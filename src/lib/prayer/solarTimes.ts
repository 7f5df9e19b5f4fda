import { CalculationParameters, Coordinates as AdhanCoordinates, PrayerTimes, Rounding } from 'adhan';
import type { Coordinates } from '@/lib/places/place';
import { dateParts, type DateKey } from '@/lib/time/dateKey';
import { MINUTE_MS } from '@/lib/time/zone';
import type { Madhab, Method } from './methods';
import type { TimeName } from './prayers';
import { sunCrossing, type HalfDay } from './sunCrossing';

/** Milliseconds since 1970. */
export type Times = Record<TimeName, number>;

export interface Timetable {
  times: Times;
  /** The sun does not give every time on this day, so a rule stands in for it. */
  estimated: boolean;
}

interface SolarRules {
  method: Method;
  madhab: Madhab;
  ramadan: boolean;
}

const HALF_DAY_MS = 720 * MINUTE_MS;
/** Degrees of the sun's centre below the horizon when its edge is seen on it. */
const HORIZON = 50 / 60;
// Beyond this latitude the seasonal bounds always come before the angles, which adhan is then spared.
const SEASONAL_ALONE_BEYOND = 45;
const NEVER_REACHED = 90;

function runAdhan({ lat, lon }: Coordinates, date: DateKey, { method, madhab }: SolarRules): PrayerTimes {
  const { fajr, isha, maghrib, seasonal } = method;
  const parameters = new CalculationParameters(seasonal ? 'MoonsightingCommittee' : 'Other', fajr, 0, 0, maghrib);
  if (typeof isha === 'number') parameters.ishaAngle = isha;
  if (seasonal && Math.abs(lat) > SEASONAL_ALONE_BEYOND) parameters.fajrAngle = parameters.ishaAngle = NEVER_REACHED;
  parameters.madhab = madhab;
  parameters.rounding = Rounding.None;

  // adhan reads the day in the device's zone, where noon always exists.
  const { year, month, day } = dateParts(date);
  return new PrayerTimes(new AdhanCoordinates(lat, lon), new Date(year, month - 1, day, 12), parameters);
}

/** A seventh of the night on from sunset, or back from sunrise. */
const seventhFrom = (edge: number, { midnight }: HalfDay) => edge + (2 * (midnight - edge)) / 7;

/**
 * Times to the second, before any margin. Where the sun neither rises nor sets, some are NaN.
 * adhan's are checked against the sun, since they can be hours out on a day when it barely reaches an angle.
 */
export function solarTimes(point: Coordinates, date: DateKey, rules: SolarRules): Timetable {
  const { method, ramadan } = rules;
  const adhan = runAdhan(point, date, rules);
  const noon = +adhan.dhuhr;
  const morning = { ...point, noon, midnight: noon - HALF_DAY_MS };
  const evening = { ...point, noon, midnight: noon + HALF_DAY_MS };
  const sunrise = sunCrossing(morning, HORIZON, +adhan.sunrise);
  const sunset = sunCrossing(evening, HORIZON, +adhan.sunset);

  function twilightEnd({ isha, seasonal }: Method): number {
    if (seasonal) return sunset + (+adhan.isha - +adhan.sunset);
    if (typeof isha === 'number') return sunCrossing(evening, isha, +adhan.isha);
    return sunset + ((ramadan ? isha.inRamadan : undefined) ?? isha.minutes) * MINUTE_MS;
  }

  const dawn = method.seasonal
    ? sunrise - (+adhan.sunrise - +adhan.fajr)
    : sunCrossing(morning, method.fajr, +adhan.fajr);
  const dusk = twilightEnd(method);
  const hasFajr = morning.midnight < dawn && dawn < sunrise;
  const hasIsha = sunset < dusk && dusk < evening.midnight;
  // A sun that only grazes the horizon casts no shadow to measure.
  const hasAsr = noon < +adhan.asr && +adhan.asr < sunset;

  const isha = hasIsha ? dusk : seventhFrom(sunset, evening);
  const afterglowEnd = method.maghrib ? sunCrossing(evening, method.maghrib, +adhan.maghrib) : NaN;
  const times = {
    fajr: hasFajr ? dawn : seventhFrom(sunrise, morning),
    sunrise,
    dhuhr: noon,
    asr: hasAsr ? +adhan.asr : (noon + sunset) / 2,
    maghrib: afterglowEnd < isha ? afterglowEnd : sunset,
    isha,
  };
  return { times, estimated: !(hasFajr && hasIsha && hasAsr) };
}
