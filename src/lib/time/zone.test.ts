import { withDeviceZone } from '@test/deviceZone';
import { clockIn, dateIn, isKnownZone, isSameZone, zoneOffset } from './zone';

test.each([
  ['2026-01-15T00:00Z', 'Asia/Kabul', 270],
  ['2026-01-15T00:00Z', 'America/St_Johns', -210],
  ['2026-01-15T00:00Z', 'Etc/GMT-3', 180],
  ['2026-10-03T15:59Z', 'Australia/Sydney', 600],
  ['2026-10-03T16:00Z', 'Australia/Sydney', 660],
])('at %s, %s is %i minutes ahead', (moment, zone, minutes) => {
  expect(zoneOffset(Date.parse(moment), zone)).toBe(minutes);
});

test("a time inside the device's own daylight-saving gap is not moved", () => {
  withDeviceZone('Europe/London', () => {
    expect(new Date('2027-07-01').getTimezoneOffset()).toBe(-60);
    const moment = Date.parse('2027-03-27T22:30Z');
    expect([dateIn(moment, 'Asia/Riyadh'), clockIn(moment, 'Asia/Riyadh')]).toEqual(['2027-03-28', '01:30']);
  });
});

test("a device that lacks a zone's new name is asked for the older one", () => {
  const { DateTimeFormat } = Intl;
  const olderDevice = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  expect(clockIn(Date.parse('2027-01-06T00:00Z'), 'Asia/Kolkata')).toBe('05:30');
  olderDevice.mockRestore();
  expect(isSameZone('Asia/Calcutta', 'Asia/Kolkata')).toBe(true);
});

test.each(['', 'Mars/Olympus'])('"%s" is no zone', (zone) => {
  expect(isKnownZone(zone)).toBe(false);
});
