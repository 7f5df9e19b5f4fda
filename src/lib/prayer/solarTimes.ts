import { CalculationParameters, Coordinates as AdhanCoordinates, PrayerTimes, Rounding } from 'adhan';
import type { Coordinates } from '@/lib/places/place';
import { dateParts, type DateKey } from '@/lib/time/dateKey';
import { MINUTE_MS } from '@/lib/time/zone';
import type { Madhab, Method } from './methods';
import { byTimeName, type TimeName } from './prayers';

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
const ONE_SEVENTH = 1 / 7;
// adhan bounds Fajr and Isha by a share of the night even where they exist. No time is beyond a bound of NaN.
const UNBOUNDED = { fajr: NaN, isha: NaN };

function runAdhan({ lat, lon }: Coordinates, date: DateKey, rules: SolarRules, nightShares: typeof UNBOUNDED): Times {
  const { fajr, isha, maghrib, seasonal } = rules.method;
  const parameters = new CalculationParameters(seasonal ? 'MoonsightingCommittee' : 'Other', fajr, 0, 0, maghrib);
  if (typeof isha === 'number') parameters.ishaAngle = isha;
  else parameters.ishaInterval = (rules.ramadan ? isha.inRamadan : undefined) ?? isha.minutes;
  parameters.madhab = rules.madhab;
  parameters.rounding = Rounding.None;
  parameters.nightPortions = () => nightShares;

  // adhan reads the day in the device's zone, where noon always exists.
  const { year, month, day } = dateParts(date);
  const times = new PrayerTimes(new AdhanCoordinates(lat, lon), new Date(year, month - 1, day, 12), parameters);
  // When the sun barely reaches an angle, adhan's interpolation can land in another day.
  const withinDay = (time: number) => (Math.abs(time - times.dhuhr.getTime()) < HALF_DAY_MS ? time : NaN);
  return byTimeName((name) =>
    name === 'isha' && parameters.ishaInterval > 0 ? times.isha.getTime() : withinDay(times[name].getTime()),
  );
}

/** Times to the second, before any margin. Where the sun neither rises nor sets, some are NaN. */
export function solarTimes(point: Coordinates, date: DateKey, rules: SolarRules): Timetable {
  const bySun = runAdhan(point, date, rules, UNBOUNDED);
  if (Number.isNaN(bySun.sunrise)) return { times: bySun, estimated: true };

  const lacksFajr = Number.isNaN(bySun.fajr);
  const lacksIsha = Number.isNaN(bySun.isha);
  const lacksAsr = !(bySun.dhuhr < bySun.asr && bySun.asr < bySun.maghrib);

  const shares = { fajr: lacksFajr ? ONE_SEVENTH : NaN, isha: lacksIsha ? ONE_SEVENTH : NaN };
  const times = lacksFajr || lacksIsha ? runAdhan(point, date, rules, shares) : bySun;
  // A sun that only grazes the horizon casts no shadow to measure.
  if (lacksAsr) times.asr = (times.dhuhr + times.maghrib) / 2;
  return { times, estimated: lacksFajr || lacksIsha || lacksAsr };
}
