import { useLocalSearchParams, useNavigation } from 'expo-router';
import { NotFound } from '@/components/ui/NotFound';
import { WordsScreen } from '@/components/wordByWord/WordsScreen';
import { refOf, type AyahId } from '@/lib/quran/structure';
import { ayahOfRoute } from '@/lib/wordByWord/wordsRoute';

export default function WordsRoute() {
  const id = ayahOfRoute(useLocalSearchParams());
  // Not `router.setParams`, which would change whichever screen is on top when the recitation moves on.
  const navigation = useNavigation<{ setParams: (params: Record<string, string>) => void }>();

  function show(shown: AyahId) {
    const { surah, ayah } = refOf(shown);
    navigation.setParams({ surah: String(surah), ayah: String(ayah) });
  }

  return id === undefined ? <NotFound /> : <WordsScreen id={id} show={show} />;
}
