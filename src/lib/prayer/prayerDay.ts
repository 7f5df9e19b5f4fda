import { coordinatesSchema, type Place } from '@/lib/places/place';
import { shiftDate, type DateKey } from '@/lib/time/dateKey';
import { isRamadan } from '@/lib/time/hijri';
import { MINUTE_MS, zoneOffset } from '@/lib/time/zone';
import { METHODS, type Madhab, type Method, type MethodId } from './methods';
import { byTimeName, TIME_NAMES, type TimeName } from './prayers';
import { solarTimes, type Times, type Timetable } from './solarTimes';

/** Everything that decides a time. */
export interface Calculation extends Pick<Place, 'lat' | 'lon' | 'tz'> {
  method: MethodId;
  madhab: Madhab;
  offsets: Record<TimeName, number>;
}

const LATITUDE_PRECISION = 0.5;
// The sun rises and sets every day at this latitude and below.
const SUNLIT_LATITUDE = 60;

/** Samoa and its neighbours keep a calendar that is a day ahead of their longitude. */
function solarDate(date: DateKey, lon: number, tz: string): DateKey {
  const minutesAheadOfSun = zoneOffset(Date.parse(date), tz) - lon * 4;
  return shiftDate(date, -Math.round(minutesAheadOfSun / 1440));
}

function toTimetableMinutes(times: Times, method: Method): Times {
  return byTimeName((name) => {
    // A fast ends at Maghrib, so that is never early.
    const rounding = name === 'maghrib' ? 'ceil' : (method.rounding?.[name] ?? 'round');
    const minutes = Math[rounding](times[name] / MINUTE_MS);
    return (minutes + (method.margins?.[name] ?? 0)) * MINUTE_MS;
  });
}

function inOrder(times: Times): boolean {
  const moments = TIME_NAMES.map((name) => times[name]);
  return moments.every((moment, at) => moment > (moments[at - 1] ?? -Infinity));
}

/** The times of the latitude nearest to `own` that has six in order, found by halving. */
function atNearestLatitude(own: number, timetableAt: (lat: number) => Timetable): Times {
  let lacking = own;
  let sunlit = Math.sign(own) * SUNLIT_LATITUDE;
  while (Math.abs(lacking - sunlit) > LATITUDE_PRECISION) {
    const between = (lacking + sunlit) / 2;
    if (inOrder(timetableAt(between).times)) sunlit = between;
    else lacking = between;
  }
  return timetableAt(sunlit).times;
}

/** The days on either side of the midnight sun have a sunrise or a sunset of their own, and keep it. */
function filledFrom(borrowed: Times, own: Times): Timetable {
  const mixed = byTimeName((name) => (Number.isNaN(own[name]) ? borrowed[name] : own[name]));
  return { times: inOrder(mixed) ? mixed : borrowed, estimated: true };
}

/** The times of a date at the place, with the user's offsets applied last. */
export function prayerDay(calculation: Calculation, date: DateKey): Timetable {
  const point = coordinatesSchema.parse(calculation);
  // They are one meridian, and adhan knows it by its eastern name.
  const lon = point.lon === -180 ? 180 : point.lon;
  const method = METHODS[calculation.method];
  const rules = { method, madhab: calculation.madhab, ramadan: isRamadan(date) };
  const sunDate = solarDate(date, lon, calculation.tz);

  function timetableAt(lat: number): Timetable {
    const solar = solarTimes({ lat, lon }, sunDate, rules);
    return { ...solar, times: toTimetableMinutes(solar.times, method) };
  }

  const own = timetableAt(point.lat);
  const { times, estimated } = inOrder(own.times)
    ? own
    : filledFrom(atNearestLatitude(point.lat, timetableAt), own.times);
  return { times: byTimeName((name) => times[name] + calculation.offsets[name] * MINUTE_MS), estimated };
}
