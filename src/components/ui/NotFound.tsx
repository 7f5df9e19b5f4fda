import { router } from 'expo-router';
import { common } from '@/strings/common';
import { Message } from './Message';
import { Screen } from './Screen';

/** The screen for an address that names nothing. */
export function NotFound() {
  const { title, hint, goHome } = common.notFound;
  return (
    <Screen title={common.appName} parent="/">
      <Message
        icon="help-circle-outline"
        title={title}
        hint={hint}
        action={{ label: goHome, run: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
