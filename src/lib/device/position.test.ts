import * as Location from 'expo-location';
import { readPosition } from './position';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test('a background reading shows no dialog, and accepts no old position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 21.42, longitude: 39.83 } });
  expect(await readPosition({ mayPrompt: false })).toEqual({ lat: 21.42, lon: 39.83 });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
  expect(Location.getCurrentPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

test('a refused prompt reads nothing', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await readPosition({ mayPrompt: true })).toBe('refused');
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['fails', () => Promise.reject(new Error('Location services are disabled'))],
  ['never comes', () => new Promise(() => {})],
])('a fix that %s is unavailable', async (_, fix) => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockImplementation(fix);
  const reading = readPosition({ mayPrompt: false });
  await jest.runAllTimersAsync();
  expect(await reading).toBe('unavailable');
});
