import { router } from 'expo-router';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { quran } from '@/strings/quran';

/** The screen for an address that is not in the mushaf. */
export function UnknownPlace({ problem }: { problem: string }) {
  const { title, toIndex } = quran.badAddress;
  return (
    <Screen title={quran.title} parent="/quran">
      <Message
        icon="help-circle-outline"
        title={title}
        hint={problem}
        action={{ label: toIndex, run: () => router.dismissTo('/quran') }}
      />
    </Screen>
  );
}
