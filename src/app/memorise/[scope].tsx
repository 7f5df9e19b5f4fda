import { useLocalSearchParams } from 'expo-router';
import { RoundScreen } from '@/components/quiz/RoundScreen';
import { NotFound } from '@/components/ui/NotFound';
import { choiceNamed, itemNumbered } from '@/lib/content/parameters';
import { loadMemorisationTest } from '@/lib/quiz/loadRound';
import { TEST_KINDS } from '@/lib/quiz/memorisation';
import { surahs } from '@/lib/quran/structure';
import { memoriseStrings } from '@/strings/quiz';

/** The parameter is a surah's number, or a kind of test over the whole Quran. */
export default function MemoriseRoute() {
  const { scope: parameter } = useLocalSearchParams<{ scope: string }>();
  const surah = itemNumbered(surahs, parameter);
  const kind = choiceNamed(TEST_KINDS, parameter);
  const scope = surah ? { surah } : kind && { kind };
  if (!scope) return <NotFound />;
  return (
    <RoundScreen
      key={parameter}
      title={memoriseStrings.testOf(surah ? memoriseStrings.surah(surah.name) : memoriseStrings.wholeQuran)}
      parent="/memorise"
      draw={() => loadMemorisationTest(scope)}
    />
  );
}
