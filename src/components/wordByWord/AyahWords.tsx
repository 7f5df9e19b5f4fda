import { ScrollView, StyleSheet, View } from 'react-native';
import { AyahTafsir } from '@/components/quran/AyahTafsir';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { indexOfSpan } from '@/lib/content/itemAt';
import type { AyahId } from '@/lib/quran/structure';
import { wordsOf } from '@/lib/quran/words';
import type { Phrase } from '@/lib/wordByWord/phrases';
import { useRecitedWord } from '@/lib/wordByWord/useRecitedWord';
import { wordByWord } from '@/strings/wordByWord';
import { gap } from '@/theme/metrics';
import { PhraseRow } from './PhraseRow';
import { useFollowedRow } from './useFollowedRow';

export function AyahWords({ id, text, phrases }: { id: AyahId; text: string; phrases: readonly Phrase[] }) {
  const words = wordsOf(text);
  const { word, approximate } = useRecitedWord(id, words);
  const firstWords = phrases.map(({ first }) => first);
  const recitedPhrase = word === undefined ? undefined : indexOfSpan(firstWords, word);
  const { scroller, scrollProps, measureRow } = useFollowedRow(recitedPhrase);

  return (
    <View style={layout.fill}>
      <ScrollView ref={scroller} {...scrollProps} tabIndex={0} contentContainerStyle={styles.content}>
        {phrases.map((phrase, at) => (
          <PhraseRow
            key={phrase.first}
            phrase={phrase}
            words={words}
            recitedWord={word}
            onLayout={(event) => measureRow(at, event)}
          />
        ))}
        <Text variant="caption" tone="textSecondary" style={styles.sources}>
          {wordByWord.sources}
        </Text>
        <Card padded>
          <AyahTafsir id={id} />
        </Card>
      </ScrollView>
      {approximate && (
        <Text role="note" variant="caption" tone="textSecondary" align="center" style={styles.approximate}>
          {wordByWord.approximate[approximate]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.margins, paddingBottom: gap[24] },
  sources: { marginTop: gap[8], marginBottom: gap[20] },
  approximate: { ...layout.margins, paddingVertical: gap[4] },
});
