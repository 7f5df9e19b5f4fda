import { Linking, Platform } from 'react-native';
import { showFailure, type NoticeAction } from '@/lib/notices/notices';
import { alertText } from '@/strings/alerts';

const open = () => void Linking.openSettings().catch(() => showFailure(alertText.settingsFailed));

/** Leads to the app's permissions. A page cannot open its browser's settings. */
export const deviceSettingsLink: NoticeAction | undefined =
  Platform.OS === 'web' ? undefined : { label: alertText.openSettings, run: open };
