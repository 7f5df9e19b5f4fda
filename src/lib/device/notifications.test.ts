// expo-notifications itself runs here. Only its native modules are replaced, so these are the calls a phone gets.
const mockNative = {
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
};
const mockTaps = { last: null, listener: undefined, handler: undefined };

jest.mock('expo-notifications/build/NotificationScheduler', () => mockNative);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => mockNative);
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockNative);
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'),
);
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationsHandler', () => ({
  setNotificationHandler: (handler) => (mockTaps.handler = handler),
}));
jest.mock('expo-notifications/build/NotificationsEmitter', () => ({
  getLastNotificationResponse: () => mockTaps.last,
  clearLastNotificationResponse: () => (mockTaps.last = null),
  addNotificationResponseReceivedListener(listener) {
    mockTaps.listener = listener;
    return { remove: () => (mockTaps.listener = undefined) };
  },
}));

function schedulerOn(os) {
  jest.resetModules();
  Object.values(mockNative).forEach((call) => call.mockReset());
  jest.requireActual('react-native').Platform.OS = os;
  return jest.requireActual('./notifications').alertScheduler;
}

test('an alert is a dated, time-sensitive notification on the channel that was created', async () => {
  const scheduler = schedulerOn('android');
  const date = new Date(Date.now() + 60_000);
  await scheduler.requestPermission();
  await scheduler.schedule('asr', date);

  const [channelId, channel] = mockNative.setNotificationChannelAsync.mock.calls[0];
  expect(channel.importance).toBe(jest.requireActual('expo-notifications').AndroidImportance.HIGH);
  expect(mockNative.scheduleNotificationAsync).toHaveBeenCalledWith(
    `asr-${date.getTime()}`,
    expect.objectContaining({ title: 'صلاة العصر', sound: true, interruptionLevel: 'timeSensitive' }),
    { type: 'date', timestamp: date.getTime(), channelId },
  );
});

test('a moment that has passed is not handed over', async () => {
  await schedulerOn('ios').schedule('asr', new Date(Date.now() - 1));
  expect(mockNative.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancelling clears everything scheduled', async () => {
  await schedulerOn('ios').cancelAll();
  expect(mockNative.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("Android's channel exists before the prompt, and a first refusal counts as denied", async () => {
  const scheduler = schedulerOn('android');
  mockNative.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  await scheduler.requestPermission();
  expect(mockNative.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    mockNative.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
  expect(await scheduler.permissionState()).toBe('denied');
});

test.each([
  ['ios', { status: 'undetermined', canAskAgain: true, ios: { status: 0 } }, 'unasked'],
  ['ios', { status: 'denied', canAskAgain: false, ios: { status: 1 } }, 'denied'],
  ['ios', { status: 'granted', canAskAgain: true, ios: { status: 2 } }, 'granted'],
  ['ios', { status: 'undetermined', canAskAgain: true, ios: { status: 3 } }, 'granted'],
  ['android', { status: 'denied', granted: false, canAskAgain: true }, 'unasked'],
  ['android', { status: 'denied', granted: true, canAskAgain: false }, 'denied'],
])('on %s, %j is %s', async (os, permissions, state) => {
  const scheduler = schedulerOn(os);
  mockNative.getPermissionsAsync.mockResolvedValue(permissions);
  expect(await scheduler.permissionState()).toBe(state);
});

test('a channel that the user switched off counts as denied', async () => {
  const scheduler = schedulerOn('android');
  const { NONE } = jest.requireActual('expo-notifications').AndroidImportance;
  mockNative.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  mockNative.setNotificationChannelAsync.mockResolvedValue({ importance: NONE });
  expect(await scheduler.permissionState()).toBe('denied');
});

test('alerts show and sound while the app is open', async () => {
  schedulerOn('ios');
  expect(await mockTaps.handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('the tap that launched the app is answered once, and so is each later one', () => {
  const scheduler = schedulerOn('ios');
  const listener = jest.fn();
  mockTaps.last = {};
  scheduler.onTap(listener)();
  scheduler.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  mockTaps.listener({});
  expect(listener).toHaveBeenCalledTimes(2);
});
