import {
  Body,
  EquatorFromVector,
  GeoVector,
  Horizon,
  Observer,
  RotateVector,
  Rotation_EQJ_EQD,
} from 'astronomy-engine';
import fc from 'fast-check';
import { withDeviceZone } from '@test/deviceZone';
import { APIA, BRUSSELS, CAIRO, ISTANBUL, KABUL, MAKKAH, settingsIn } from '@test/places';
import { calculationAt } from './calculation';
import { MADHABS, METHOD_IDS } from './methods';
import { prayerDay } from './prayerDay';
import { TIME_NAMES } from './prayers';

const MINUTE = 60_000;
const timesAt = (place, date, choices) => prayerDay(calculationAt(place, settingsIn(place, choices)), date).times;
const wallTime = (moment, timeZone) => new Date(moment).toLocaleString('sv', { timeZone });
const clockAt = (place, date, name) => wallTime(timesAt(place, date)[name], place.tz).slice(11, 16);

/** Degrees, from the earth's centre and without refraction, by an ephemeris that shares nothing with ours or adhan's. */
function sunAltitude({ lat, lon }, moment) {
  const time = new Date(moment);
  const { ra, dec } = EquatorFromVector(RotateVector(Rotation_EQJ_EQD(time), GeoVector(Body.Sun, time, true)));
  return Horizon(time, new Observer(lat, lon, 0), ra, dec).altitude;
}

const degrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
const anyDate = fc.integer({ min: 0, max: 7300 }).map((day) => new Date(Date.UTC(2020, 0, day)).toJSON().slice(0, 10));
const placesWithin = (latitude) =>
  fc.record({ lat: degrees(latitude), lon: degrees(180) }).map((point) => {
    const hours = Math.round(point.lon / 15);
    return { ...point, country: 'ZZ', tz: `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}` };
  });

test.each([
  ['Cairo at midsummer', CAIRO, '2027-06-21', 'fajr', '04:08'],
  ['Istanbul at midsummer', ISTANBUL, '2027-06-21', 'fajr', '03:24'],
  ['Makkah in Ramadan', MAKKAH, '2027-02-08', 'maghrib', '18:15'],
  ['Makkah’s Isha in Ramadan', MAKKAH, '2027-02-08', 'isha', '20:15'],
  ['Makkah outside Ramadan', MAKKAH, '2026-10-16', 'isha', '19:26'],
])('%s', (_, place, date, name, published) => {
  expect(clockAt(place, date, name)).toBe(published);
});

test("Cairo's Dhuhr follows its clocks into summer time", () => {
  expect(clockAt(CAIRO, '2023-04-27', 'dhuhr')).toMatch(/11:5[23]/);
  expect(clockAt(CAIRO, '2023-04-28', 'dhuhr')).toMatch(/12:5[23]/);
});

test('a phone in New York shows Kabul on Kabul time', () => {
  expect(withDeviceZone('America/New_York', () => clockAt(KABUL, '2026-01-15', 'dhuhr'))).toBe('12:03');
});

test('only Umm al-Qura waits longer for Isha in Ramadan', () => {
  function wait(method, date) {
    const { maghrib, isha } = timesAt(MAKKAH, date, { method });
    return (isha - maghrib) / MINUTE;
  }
  const dates = ['2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09'];
  expect(dates.map((date) => wait('ummAlQura', date))).toEqual([90, 120, 120, 90]);
  expect(wait('qatar', '2027-02-08')).toBe(90);
});

test('the method and the madhab follow the country until they are chosen', () => {
  expect(calculationAt(KABUL)).toMatchObject({ method: 'karachi', madhab: 'hanafi' });
  expect(calculationAt(BRUSSELS)).toMatchObject({ method: 'mwl', madhab: 'shafi' });
  const chosen = { method: 'egypt', madhab: 'shafi' };
  expect(calculationAt(KABUL, settingsIn(KABUL, chosen))).toMatchObject(chosen);
});

test.each([
  ['shafi', 1],
  ['hanafi', 2],
])("the %s Asr is when a shadow has grown by %i times its object's height", (madhab, lengths) => {
  const { dhuhr, asr } = timesAt(CAIRO, '2027-01-06', { madhab });
  const shadow = (moment) => 1 / Math.tan((sunAltitude(CAIRO, moment) * Math.PI) / 180);
  expect(shadow(asr) - shadow(dhuhr)).toBeCloseTo(lengths, 1);
});

test('the one-seventh rule fills the time that is undefined, and no other', () => {
  // On this day the sun sinks to 17.5° below Brussels' horizon: enough for Isha, but not for Fajr.
  const { times, estimated } = prayerDay(calculationAt(BRUSSELS), '2027-05-29');
  const night = times.sunrise + 1440 * MINUTE - times.maghrib;
  expect(estimated).toBe(true);
  expect(Math.abs(times.sunrise - times.fajr - night / 7)).toBeLessThan(1.5 * MINUTE);
  expect(sunAltitude(BRUSSELS, times.isha)).toBeCloseTo(-17, 1);
});

// By astronomy-engine 2.1.19. These are days on which the sun only just reaches the angle.
test.each([
  [50.85, 4.35, 'Europe/Brussels', '2027-06-01', 'isha', '01:32'],
  [50.85, 4.35, 'Europe/Brussels', '2027-07-11', 'isha', '01:29'],
  [52.52, 13.41, 'Europe/Berlin', '2027-07-21', 'isha', '00:54'],
  [59.91, 10.75, 'Europe/Oslo', '2027-08-19', 'isha', '00:39'],
  [69.65, 18.96, 'Europe/Oslo', '2027-01-15', 'maghrib', '12:13'],
  [69.65, 18.96, 'Europe/Oslo', '2027-05-17', 'maghrib', '00:20'],
  [69.65, 18.96, 'Europe/Oslo', '2027-07-26', 'maghrib', '00:18'],
])('at %d, %d (%s) on %s, %s is at %s', (lat, lon, tz, date, name, expected) => {
  expect(clockAt({ lat, lon, tz, country: 'ZZ' }, date, name)).toBe(expected);
});

const farFromEquator = (latitude) => placesWithin(latitude).filter(({ lat }) => Math.abs(lat) > 48);
const DAYS_OF_2027 = Array.from({ length: 365 }, (_, day) =>
  new Date(Date.UTC(2027, 0, day + 1)).toJSON().slice(0, 10),
);

test('all year, Fajr and Isha are at their angles on just the nights when the sun sinks that far', () => {
  fc.assert(
    fc.property(farFromEquator(65), (place) => {
      const wrongDays = DAYS_OF_2027.filter((date) => {
        const { fajr, dhuhr, isha } = timesAt(place, date);
        return [
          [fajr, -18, dhuhr - 720 * MINUTE],
          [isha, -17, dhuhr + 720 * MINUTE],
        ].some(([time, angle, midnight]) => {
          const beyondAngle = angle - sunAltitude(place, midnight);
          const atAngle = Math.abs(sunAltitude(place, time) - angle) < 0.15;
          return Math.abs(beyondAngle) > 0.02 && atAngle !== beyondAngle > 0;
        });
      });
      expect(wrongDays).toEqual([]);
    }),
    { numRuns: 12 },
  );
});

test('all year, by any method, Isha comes before the next Fajr', () => {
  const tromso = { lat: 69.65, lon: 18.96, tz: 'Europe/Oslo', country: 'NO' };
  fc.assert(
    fc.property(farFromEquator(72), fc.constantFrom(...METHOD_IDS), (place, method) => {
      const year = DAYS_OF_2027.map((date) => timesAt(place, date, { method }));
      expect(DAYS_OF_2027.filter((_, day) => year[day].isha >= year[day + 1]?.fajr)).toEqual([]);
    }),
    { numRuns: 8, examples: [[tromso, 'ummAlQura']] },
  );
});

function expectSixInOrder(times) {
  const moments = TIME_NAMES.map((name) => times[name]);
  expect(moments.every((moment) => moment % MINUTE === 0)).toBe(true);
  expect(moments).toEqual([...new Set(moments)].sort((a, b) => a - b));
}

test.each([
  [66.72, 17.72, 'Europe/Stockholm', '2027-06-21'],
  [67.38, -67.26, 'America/Iqaluit', '2027-01-02'],
  [90, 0, 'UTC', '2027-03-20'],
  [-90, 180, 'Antarctica/McMurdo', '2027-06-21'],
])('%d, %d has six times in order', (lat, lon, tz, date) => {
  for (const method of METHOD_IDS) expectSixInOrder(timesAt({ lat, lon, tz, country: 'ZZ' }, date, { method }));
});

test("any place, date and method gives six times in order, whatever the device's zone", () => {
  const choices = fc.record({ method: fc.constantFrom(...METHOD_IDS), madhab: fc.constantFrom(...MADHABS) });
  const deviceZone = fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Asia/Kathmandu');
  fc.assert(
    fc.property(placesWithin(90), anyDate, choices, deviceZone, (place, date, chosen, zone) => {
      const times = withDeviceZone(zone, () => timesAt(place, date, chosen));
      expectSixInOrder(times);
      expect(wallTime(times.dhuhr, place.tz).slice(0, 10)).toBe(date);
      expect(times).toEqual(withDeviceZone('UTC', () => timesAt(place, date, chosen)));
    }),
    { numRuns: 600 },
  );
});

test.each([
  APIA,
  { ...APIA, lat: 1.87, lon: -157.43, tz: 'Pacific/Kiritimati' },
  { ...APIA, lat: -16.8, lon: 180, tz: 'Pacific/Fiji' },
  { ...APIA, lat: -16.8, lon: -180, tz: 'Pacific/Fiji' },
  { ...APIA, lat: 52.9, lon: 173.2, tz: 'America/Adak' },
])('by the date line, at $lon in $tz, times belong to the day asked for', (place) => {
  fc.assert(fc.property(anyDate, (date) => wallTime(timesAt(place, date).dhuhr, place.tz).startsWith(date)));
});

test('Maghrib is never before sunset', () => {
  fc.assert(
    fc.property(placesWithin(60), anyDate, fc.constantFrom(...METHOD_IDS), (place, date, method) => {
      // The margin is the error of the formulae: about three seconds at the equator.
      expect(sunAltitude(place, timesAt(place, date, { method }).maghrib)).toBeLessThan(-0.833 + 0.015);
    }),
    { numRuns: 500 },
  );
});

test('Fajr and Isha are at their angles wherever the sun reaches them', () => {
  fc.assert(
    fc.property(placesWithin(65), anyDate, (place, date) => {
      const { times, estimated } = prayerDay(calculationAt(place), date);
      fc.pre(!estimated);
      expect(Math.abs(sunAltitude(place, times.fajr) + 18)).toBeLessThan(0.2);
      expect(Math.abs(sunAltitude(place, times.isha) + 17)).toBeLessThan(0.2);
    }),
    { numRuns: 500 },
  );
});

test('an offset moves its own time by its minutes, and no other', () => {
  const offsets = fc.record(Object.fromEntries(TIME_NAMES.map((name) => [name, fc.integer({ min: -30, max: 30 })])));
  fc.assert(
    fc.property(placesWithin(90), anyDate, offsets, (place, date, offsets) => {
      const plain = timesAt(place, date, { method: 'ummAlQura' });
      const moved = timesAt(place, date, { method: 'ummAlQura', offsets });
      return TIME_NAMES.every((name) => moved[name] - plain[name] === offsets[name] * MINUTE);
    }),
  );
});

test.each([NaN, 91, Infinity])('a latitude of %d is refused', (lat) => {
  expect(() => timesAt({ ...CAIRO, lat }, '2027-01-06')).toThrow();
});
