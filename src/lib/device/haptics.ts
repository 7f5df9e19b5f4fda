import * as Haptics from 'expo-haptics';
import { settings } from '@/lib/settings/settings';

const whenEnabled = (effect: () => Promise<void>) => () => {
  // A device with no motor has nothing to tell the user about.
  if (settings.get().haptics) effect().catch(() => undefined);
};

/** Navigation and switches stay silent. */
export const haptics = {
  step: whenEnabled(() => Haptics.selectionAsync()),
  settle: whenEnabled(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: whenEnabled(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refusal: whenEnabled(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
