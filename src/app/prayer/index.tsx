import { router } from 'expo-router';
import { Located } from '@/components/prayer/Located';
import { Timetable } from '@/components/prayer/Timetable';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { prayerText } from '@/strings/prayer';

export default function PrayerTimesRoute() {
  const settings = (
    <IconButton icon="settings-outline" label={prayerText.settings} onPress={() => router.push('/prayer/settings')} />
  );
  return (
    <Screen title={prayerText.title} parent="/" actions={settings}>
      <Located>{(setup) => <Timetable setup={setup} />}</Located>
    </Screen>
  );
}
