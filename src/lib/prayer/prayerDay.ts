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

const LATITUDE_STEP = 0.5;
// The sun rises and sets every day at this latitude and below.
const SUNLIT_LATITUDE = 60;

/** Samoa and its neighbours keep a calendar that is a day ahead of their longitude. */
function solarDate({ lon, tz }: Calculation, date: DateKey): DateKey {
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

/** The times of a date at the place. Around the poles they are those of the nearest latitude that has all six. */
export function prayerDay(calculation: Calculation, date: DateKey): Timetable {
  const { lat: ownLatitude, lon } = coordinatesSchema.parse(calculation);
  const method = METHODS[calculation.method];
  const rules = { method, madhab: calculation.madhab, ramadan: isRamadan(date) };
  const sunDate = solarDate(calculation, date);

  for (let lat = ownLatitude; ; lat -= Math.sign(lat) * LATITUDE_STEP) {
    const solar = solarTimes({ lat, lon }, sunDate, rules);
    const times = toTimetableMinutes(solar.times, method);
    if (inOrder(times) || Math.abs(lat) <= SUNLIT_LATITUDE) {
      return {
        times: byTimeName((name) => times[name] + calculation.offsets[name] * MINUTE_MS),
        estimated: solar.estimated || lat !== ownLatitude,
      };
    }
  }
}
