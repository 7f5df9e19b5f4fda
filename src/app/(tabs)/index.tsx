import { Redirect } from 'expo-router';
import { NextPrayerCard } from '@/components/home/NextPrayerCard';
import { Shortcuts } from '@/components/home/Shortcuts';
import { TodayCard } from '@/components/home/TodayCard';
import { DayCard } from '@/components/prayer/DayCard';
import { Located } from '@/components/prayer/Located';
import { ResumeCard } from '@/components/quran/ResumeCard';
import { Screen } from '@/components/ui/Screen';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { usePrayerSetup } from '@/lib/prayer/usePrayerSetup';
import { useIsLoaded, useStored } from '@/lib/storage/useStored';
import { common } from '@/strings/common';

export default function HomeRoute() {
  const loaded = useIsLoaded(prayerSettings);
  const onboarded = useStored(prayerSettings, (chosen) => chosen.onboarded);
  const setup = usePrayerSetup();
  if (loaded && !onboarded) return <Redirect href="/onboarding" />;
  return (
    <Screen title={common.tabs.home}>
      <Located>{(located) => <NextPrayerCard setup={located} />}</Located>
      <ResumeCard />
      {setup && <DayCard setup={setup} date={setup.today} />}
      <TodayCard />
      <Shortcuts />
    </Screen>
  );
}
