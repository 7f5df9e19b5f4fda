import { BRUSSELS, MAKKAH } from '@test/places';
import { calculationAt } from './calculation';
import { nextPrayer } from './upcoming';

const nextAt = (place, moment) => nextPrayer(calculationAt(place), Date.parse(moment));

test.each([
  ['05:37:59', 'fajr', '2027-02-08'],
  ['05:38:00', 'dhuhr', '2027-02-08'],
  ['18:14:59', 'maghrib', '2027-02-08'],
  ['18:15:00', 'isha', '2027-02-08'],
  ['20:15:00', 'fajr', '2027-02-09'],
])('in Makkah at %s the next prayer is %s', (clock, prayer, date) => {
  expect(nextAt(MAKKAH, `2027-02-08T${clock}+03:00`)).toMatchObject({ prayer, date });
});

test("at 00:10, yesterday's Isha is next if it is still to come", () => {
  expect(nextAt(BRUSSELS, '2027-05-26T00:10+02:00')).toMatchObject({ prayer: 'isha', date: '2027-05-25' });
});
