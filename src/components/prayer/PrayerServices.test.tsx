import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { router, Stack } from 'expo-router';
import { Linking } from 'react-native';
import { setForeground } from '@test/fakes/foreground';
import { alertScheduler, phone } from '@test/fakes/notifications';
import { CAIRO, MAKKAH, settingsIn } from '@test/places';
import PrayerAlertsRoute from '@/app/prayer/alerts';
import { rescheduleAlerts } from '@/lib/alerts/alerts';
import { dismissNotice, noticeStore } from '@/lib/notices/notices';
import { PRAYERS } from '@/lib/prayer/prayers';
import { changePrayerSettings, prayerSettings, setOffset } from '@/lib/prayer/prayerSettings';
import { replaceEverything } from '@/lib/storage/keyValue';
import { PrayerServices } from './PrayerServices';

jest.mock('@/lib/device/foreground', () => jest.requireActual('@test/fakes/foreground'));
jest.mock('@/lib/device/notifications', () => jest.requireActual('@test/fakes/notifications'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const NOON = Date.parse('2027-02-08T12:00+03:00');
const MAGHRIB = new Date('2027-02-08T18:15+03:00');

const Blank = () => null;
const Layout = () => (
  <>
    <Stack />
    <PrayerServices />
  </>
);
const settle = (change = () => {}, ms = 1) =>
  act(async () => {
    await change();
    await jest.advanceTimersByTimeAsync(ms);
  });
const restore = (settings) => replaceEverything([prayerSettings.itemOf(settings)]);
const scheduledFor = (name) => phone.scheduled.filter(({ prayer }) => prayer === name).map(({ date }) => date);
const toggle = (name) => settle(() => fireEvent.press(screen.getByRole('switch', { name })));

async function launch(alerts) {
  await restore(settingsIn(MAKKAH, { alerts }));
  jest.useFakeTimers({ now: NOON });
  const routes = { _layout: Layout, index: PrayerAlertsRoute, 'prayer/index': Blank, 'sheet/method': Blank };
  renderRouter(routes);
  jest.setSystemTime(NOON);
  await settle();
}

beforeEach(() => {
  phone.reset();
  dismissNotice();
});
afterEach(() => jest.useRealTimers());

test('opening the app schedules a week, without a prompt', async () => {
  await launch([...PRAYERS]);
  expect(phone.scheduled).toHaveLength(36);
  expect(scheduledFor('maghrib')[0]).toEqual(MAGHRIB);
  expect(phone.prompts).toBe(0);
});

test('rescheduling three times at once, and again meanwhile, leaves one alert per prayer', async () => {
  await launch([...PRAYERS]);
  const once = phone.scheduled;
  await settle(async () => {
    const overlapping = [rescheduleAlerts(), rescheduleAlerts(), rescheduleAlerts()];
    while (phone.scheduled === once || phone.scheduled.length < 5) await Promise.resolve();
    await Promise.all([...overlapping, rescheduleAlerts()]);
  });
  expect(phone.scheduled).toEqual(once);
});

test('a toggle asks for permission, and adds or removes its prayer alone', async () => {
  phone.permission = 'unasked';
  await launch([]);
  await toggle('العصر');
  await toggle('المغرب');
  expect([phone.prompts, scheduledFor('asr').length, phone.scheduled.length]).toEqual([1, 7, 15]);
  await toggle('العصر');
  expect([scheduledFor('asr').length, phone.scheduled.length]).toEqual([0, 8]);
});

test('a refusal shows the notice that opens device settings, and allowing it there is enough', async () => {
  Object.assign(phone, { permission: 'unasked', answer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launch([]);
  await toggle('المغرب');
  fireEvent.press(screen.getByRole('button', { name: 'افتح إعدادات الجهاز' }));
  expect(openSettings).toHaveBeenCalled();
  expect(phone.scheduled).toEqual([]);

  phone.permission = 'granted';
  await settle(() => setForeground(true));
  expect(screen.queryByText(/لم يُسمح بالإشعارات/)).toBeNull();
  expect(scheduledFor('maghrib')[0]).toEqual(MAGHRIB);
});

test.each([
  ['an offset', () => setOffset('asr', 5)],
  ['the method', () => changePrayerSettings({ method: 'oman' })],
  ['the madhab', () => changePrayerSettings({ madhab: 'hanafi' })],
  ['the city', () => changePrayerSettings({ city: CAIRO })],
  ['a restore', () => restore(settingsIn(CAIRO, { alerts: ['asr'] }))],
])('%s moves the alerts', async (_, change) => {
  await launch(['asr']);
  const [before] = scheduledFor('asr');
  await settle(change);
  expect(scheduledFor('asr')).toHaveLength(7);
  expect(scheduledFor('asr')[0].getTime()).toBeGreaterThan(before.getTime());
});

test('a change that moves no time reschedules nothing', async () => {
  await launch(['asr']);
  const before = phone.scheduled;
  await settle(() => changePrayerSettings({ city: { ...MAKKAH, name: 'أم القرى' }, method: 'ummAlQura' }));
  expect(phone.scheduled).toBe(before);
});

test('losing the location cancels the alerts', async () => {
  await launch(['asr']);
  await settle(() => changePrayerSettings({ city: null }));
  expect(phone.scheduled).toEqual([]);
});

test('midnight moves the week on', async () => {
  await launch([...PRAYERS]);
  const before = phone.scheduled;
  await settle(undefined, new Date(NOON).setHours(24, 0, 0, 0) - Date.now() - 1000);
  expect(phone.scheduled).toBe(before);
  await settle(undefined, 2000);
  expect(phone.scheduled).not.toBe(before);
  expect(phone.scheduled.filter(({ date }) => date > new Date())).toHaveLength(36);
});

test('a failure is reported, and can be retried', async () => {
  jest.spyOn(alertScheduler, 'schedule').mockRejectedValueOnce(new Error('No alarm service'));
  await launch(['asr']);
  expect(noticeStore.getState()).toMatchObject({ failure: true, text: 'تعذّرت جدولة تنبيهات الصلاة.' });
  await settle(noticeStore.getState().action.run);
  expect(scheduledFor('asr')).toHaveLength(7);
});

test('tapping an alert reaches the prayer times, even over a sheet', async () => {
  await launch(['asr']);
  await settle(() => router.push('/sheet/method'));
  await settle(phone.tap);
  expect(screen).toHavePathname('/prayer');
  await settle(() => router.back());
  expect(screen).toHavePathname('/');
});
