import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { alertMessages, alertText } from '@/strings/alerts';
import type { AlertScheduler } from './alertScheduler';

// A channel's sound and importance are fixed once it exists, so changing them needs a new id.
const CHANNEL_ID = 'prayer-times-1';

// Android reports a permission that was never asked for exactly as one that was refused once.
let hasAsked = false;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Creates Android's channel, and tells whether the user has left it on. */
async function openChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: alertText.title,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

export const alertScheduler: AlertScheduler = {
  needsOpenApp: false,

  async schedule(prayer, date) {
    // iOS throws for a moment that has passed.
    if (date.getTime() <= Date.now()) return;
    await Notifications.scheduleNotificationAsync({
      identifier: `${prayer}-${date.getTime()}`,
      content: {
        ...alertMessages[prayer],
        sound: true,
        priority: Notifications.AndroidNotificationPriority.HIGH,
        interruptionLevel: prayer === 'renewal' ? 'active' : 'timeSensitive',
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  async permissionState() {
    if (!(await openChannel())) return 'denied';
    // Android's `granted` stays true when notifications are switched off; `status` does not.
    const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    return canAskAgain && !hasAsked ? 'unasked' : 'denied';
  },

  async requestPermission() {
    // Android shows no prompt before a channel exists.
    await openChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    hasAsked = true;
  },

  onTap(listener) {
    function answer() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) answer();
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
