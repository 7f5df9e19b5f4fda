import { router } from 'expo-router';
import { QuranIndex } from '@/components/quranIndex/QuranIndex';
import { QuranSearch } from '@/components/search/QuranSearch';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { quran } from '@/strings/quran';

export default function QuranRoute() {
  const goTo = <Button kind="plain" label={quran.goTo.title} onPress={() => router.push('/sheet/go-to')} />;
  return (
    <Screen title={quran.title} actions={goTo} scrolls={false}>
      <QuranSearch>
        <QuranIndex />
      </QuranSearch>
    </Screen>
  );
}
