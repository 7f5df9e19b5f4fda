import { View } from 'react-native';
import { Await } from '@/components/ui/Await';
import { CopyAndShare } from '@/components/ui/CopyAndShare';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { citation } from '@/lib/quran/quotation';
import { refOf, type AyahId } from '@/lib/quran/structure';
import { surahTafsir, tafsirOf, type Tafsir } from '@/lib/quran/tafsir';
import { common } from '@/strings/common';
import { quran } from '@/strings/quran';

export function tafsirTitle({ source, first, last }: Tafsir): string {
  const book = quran.tafsir[source];
  return first === last ? book : common.facts(book, quran.tafsir.ofRange(refOf(first).ayah, refOf(last).ayah));
}

function TafsirEntry({ entry }: { entry: Tafsir }) {
  const credit = `[${common.facts(quran.tafsir[entry.source], citation(entry.first, entry.last))}]`;
  return (
    <View>
      <View style={layout.row}>
        <Text role="heading" variant="label" tone="textSecondary" style={layout.fill}>
          {tafsirTitle(entry)}
        </Text>
        <CopyAndShare getText={() => `${entry.text}\n${credit}`} labels={quran.tafsir} />
      </View>
      <Text variant="prose" testID="tafsir">
        {entry.text}
      </Text>
    </View>
  );
}

/** The tafsir that covers an ayah, with its book's name, copy and share. */
export function AyahTafsir({ id }: { id: AyahId }) {
  return (
    <Await resource={surahTafsir(refOf(id).surah)}>{(entries) => <TafsirEntry entry={tafsirOf(entries, id)} />}</Await>
  );
}
