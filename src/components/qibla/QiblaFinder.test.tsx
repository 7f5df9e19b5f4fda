import { act, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { Accelerometer, Magnetometer, readingInCairo } from '@test/fakes/expoSensors';
import { setForeground } from '@test/fakes/foreground';
import { CAIRO, MAKKAH } from '@test/places';
import { haptics } from '@/lib/device/haptics';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { DialFace } from './DialFace';
import { QiblaFinder } from './QiblaFinder';

jest.mock('expo-sensors', () => jest.requireActual('@test/fakes/expoSensors'));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@/lib/device/foreground', () => jest.requireActual('@test/fakes/foreground'));
jest.mock('@/lib/device/haptics', () => ({ haptics: { success: jest.fn() } }));
jest.mock('@/components/ui/WithSkia', () => ({ WithSkia: ({ children }) => children() }));
jest.mock('./DialFace', () => ({ DialFace: jest.fn(() => null) }));

/** Holds an iPhone still until the smoothing has caught up. */
function hold(pose, magnetism = 1) {
  const { field, up } = readingInCairo(pose);
  const scaled = ({ x, y, z }, by) => ({ x: x * by, y: y * by, z: z * by });
  act(() => {
    for (let sample = 0; sample < 30; sample++) {
      Accelerometer.send(scaled(up, -1));
      Magnetometer.send(scaled(field, magnetism));
    }
  });
}
const isAligned = () => screen.queryByText('أنت متجه إلى القبلة') !== null;
const listening = () => Accelerometer.listeners.size + Magnetometer.listeners.size;

beforeAll(() => prayerSettings.load());
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0) });
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
  render(<QiblaFinder place={CAIRO} />);
});
afterEach(() => jest.useRealTimers());

test('in Cairo, tilted by 30°, the bearing and the heading are right', () => {
  hold({ heading: 136, pitch: 30 });
  expect(screen.getByText('١٣٦٫١°')).toBeTruthy();
  expect(screen.getByText('اتجاهك الآن ١٣٦°')).toBeTruthy();
  expect(isAligned()).toBe(true);
});

test('wobbling at the edge vibrates once, and finding the qibla again vibrates again', () => {
  const aligned = [120, 132, 130, 132, 130, 140].map((heading) => (hold({ heading }), isAligned()));
  expect(aligned).toEqual([false, true, false, true, false, true]);
  expect(haptics.success).toHaveBeenCalledTimes(1);
  [160, 136].forEach((heading) => hold({ heading }));
  expect(haptics.success).toHaveBeenCalledTimes(2);
});

test('turning redraws no dial', () => {
  [10, 40, 70].forEach((heading) => hold({ heading }));
  expect(DialFace).toHaveBeenCalledTimes(1);
});

test('beside a magnet it asks for calibration and claims nothing', () => {
  hold({ heading: 136 }, 2);
  expect(screen.getByText(/لمعايرة البوصلة/)).toBeTruthy();
  expect(isAligned()).toBe(false);
  expect(haptics.success).not.toHaveBeenCalled();
});

test('without a magnetometer it gives the bearing from north and no dial', () => {
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText(/لا تتوفر بوصلة/)).toBeTruthy();
  expect(screen.getByText('١٣٦٫١°')).toBeTruthy();
  expect(screen.queryByTestId('qibla-dial')).toBeNull();
});

test('sensors run and the screen stays awake only while it is in front', () => {
  expect([listening(), activateKeepAwakeAsync.mock.calls.length]).toEqual([2, 1]);
  act(() => setForeground(false));
  expect(listening()).toBe(0);
  act(() => setForeground(true));
  expect(listening()).toBe(2);
  useIsFocused.mockReturnValue(false);
  screen.rerender(<QiblaFinder place={CAIRO} />);
  expect([listening(), deactivateKeepAwake.mock.calls.length]).toEqual([0, 1]);
});

test('with Makkah as the chosen city, it warns that the bearing is from its centre', () => {
  screen.rerender(<QiblaFinder place={MAKKAH} />);
  expect(screen.getByText(/من وسط المدينة/)).toBeTruthy();
});
