import { useLocalSearchParams, useNavigation } from 'expo-router';
import { NotFound } from '@/components/ui/NotFound';
import { WordsScreen } from '@/components/wordByWord/WordsScreen';
import { parseAddress } from '@/lib/quran/reader/address';
import { refOf, type AyahId } from '@/lib/quran/structure';

export default function WordsRoute() {
  const address = parseAddress(useLocalSearchParams());
  // Not `router.setParams`, which would change whichever screen is on top when the recitation moves on.
  const navigation = useNavigation<{ setParams: (params: Record<string, string>) => void }>();

  function show(shown: AyahId) {
    const { surah, ayah } = refOf(shown);
    navigation.setParams({ surah: String(surah), ayah: String(ayah) });
  }

  return 'problem' in address ? <NotFound /> : <WordsScreen id={address.ayah} show={show} />;
}
