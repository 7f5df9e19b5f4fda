import { setForeground } from '@test/fakes/foreground';
import { CAIRO, KABUL, MAKKAH, settingsIn } from '@test/places';
import { readPosition } from '@/lib/device/position';
import { placeOf } from '@/lib/prayer/calculation';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { replaceEverything } from '@/lib/storage/keyValue';
import { cityList } from './cities';
import { chooseCity, followTraveller, positionIsStale, switchToDeviceLocation } from './location';

jest.mock('@/lib/device/foreground', () => jest.requireActual('@test/fakes/foreground'));
jest.mock('@/lib/device/position', () => ({ readPosition: jest.fn() }));

const place = () => placeOf(prayerSettings.get());
const settle = () => new Promise((resolve) => setTimeout(resolve));
const restore = (settings) => replaceEverything([prayerSettings.itemOf(settings)]);
const inCairoByGps = (city = null) => settingsIn(city, { locationMode: 'gps', position: CAIRO });

let stop;
async function launch(settings, fix) {
  await restore(settings);
  readPosition.mockReset().mockResolvedValue(fix);
  stop = followTraveller();
  await settle();
}
async function returnToApp(fix) {
  readPosition.mockResolvedValue(fix);
  setForeground(true);
  await settle();
}

beforeAll(() => cityList.load());
afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

test('a user who has not moved costs no city list and no prompt', async () => {
  const load = jest.spyOn(cityList, 'load');
  await launch(inCairoByGps(), { lat: CAIRO.lat + 0.004, lon: CAIRO.lon });
  expect(readPosition.mock.calls).toEqual([[{ mayPrompt: false }]]);
  expect(load).not.toHaveBeenCalled();
  expect(place()).toEqual(CAIRO);
});

test('a traveller is followed on returning to the app', async () => {
  await launch(inCairoByGps(), CAIRO);
  await returnToApp({ lat: KABUL.lat, lon: KABUL.lon });
  expect(place()).toEqual(KABUL);
  expect(readPosition).toHaveBeenCalledTimes(2);
});

test('near the Kaaba a short walk counts, since it turns the qibla', async () => {
  await launch(settingsIn(null, { locationMode: 'gps', position: MAKKAH }), { lat: 21.4195, lon: 39.8256 });
  expect(place().lat).toBe(21.4195);
});

test('a chosen city never reads the position', async () => {
  await launch(settingsIn(MAKKAH), CAIRO);
  await returnToApp(CAIRO);
  expect(readPosition).not.toHaveBeenCalled();
});

test.each([MAKKAH, null])('a revoked permission falls back to the city, and a renewed one returns', async (city) => {
  await launch(inCairoByGps(city), 'refused');
  expect(place()).toEqual(city);
  await returnToApp(CAIRO);
  expect(place()).toEqual(CAIRO);
});

test.each(['unavailable', { lat: NaN, lon: 0 }])('a fix of %j keeps the last place, marked as stale', async (fix) => {
  await launch(inCairoByGps(MAKKAH), fix);
  expect([place(), positionIsStale.getState()]).toEqual([CAIRO, true]);
  await returnToApp(CAIRO);
  expect(positionIsStale.getState()).toBe(false);
});

test('a refusal changes nothing', async () => {
  await launch(settingsIn(MAKKAH), 'refused');
  expect(await switchToDeviceLocation()).toBe('refused');
  expect(prayerSettings.get()).toEqual(settingsIn(MAKKAH));
});

test('a slow fix does not replace a city chosen meanwhile', async () => {
  await launch(settingsIn(null), CAIRO);
  const switching = switchToDeviceLocation();
  chooseCity(KABUL);
  expect(await switching).toBe('overruled');
  expect(place()).toEqual(KABUL);
});

test("a restored position gives way to the device's own", async () => {
  await launch(settingsIn(null), KABUL);
  await restore(inCairoByGps());
  await settle();
  expect(place()).toEqual(KABUL);
});
