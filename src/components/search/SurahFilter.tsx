import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import type { Surah } from '@/lib/quran/structure';
import { hitsBySurah, type Results } from '@/lib/search/search';
import { searchStrings } from '@/strings/search';

interface SurahFilterProps {
  results: Results;
  chosen: Surah | undefined;
  onChoose: (surah: Surah | undefined) => void;
}

export function SurahFilter({ results, chosen, onChoose }: SurahFilterProps) {
  const choices = [{ surah: undefined, count: results.ayat.length }, ...hitsBySurah(results)];
  return (
    <View role="radiogroup" aria-label={searchStrings.chooseSurah} style={layout.fill}>
      <List
        data={choices}
        keyExtractor={({ surah }) => String(surah?.number)}
        renderItem={({ item: { surah, count } }) => (
          <ChoiceRow
            title={surah?.name ?? searchStrings.allSurahs}
            value={searchStrings.total(count)}
            chosen={surah === chosen}
            onPress={() => onChoose(surah)}
          />
        )}
      />
    </View>
  );
}
