import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { itemAt } from '@/lib/content/itemAt';
import { settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import type { Phrase } from '@/lib/wordByWord/phrases';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

interface WordProps {
  text: string;
  gloss: string;
  look: 'plain' | 'recited' | 'faded';
}

const TONES = { plain: 'text', recited: 'currentText', faded: 'textQuiet' } as const;

function Word({ text, gloss, look }: WordProps) {
  const colors = useTheme();
  const fontSize = useStored(settings, ({ quranFontPt }) => quranFontPt);
  const recited = look === 'recited';
  return (
    <View
      testID={recited ? 'recited-word' : 'word'}
      style={[styles.word, recited && { backgroundColor: colors.currentTint }]}
    >
      <Text
        variant="quran"
        tone={TONES[look]}
        align="center"
        allowFontScaling={false}
        style={[styles.arabic, { fontSize, lineHeight: fontSize * 2 }]}
      >
        {text}
      </Text>
      <Text
        variant="caption"
        tone="textSecondary"
        align="center"
        accessibilityLanguage="en"
        maxFontSizeMultiplier={1.3}
        style={styles.gloss}
      >
        {/* Android ignores `writingDirection`, and would turn a gloss's brackets around without this mark. */}
        {`\u200e${gloss}\u200e`}
      </Text>
    </View>
  );
}

interface PhraseRowProps extends Pick<ViewProps, 'onLayout'> {
  phrase: Phrase;
  /** All the words of the ayah. */
  words: readonly string[];
  recitedWord: number | undefined;
}

export function PhraseRow({ phrase, words, recitedWord, onLayout }: PhraseRowProps) {
  const colors = useTheme();
  const lookOf = (index: number) => (recitedWord === undefined ? 'plain' : recitedWord === index ? 'recited' : 'faded');
  return (
    <View testID="phrase" onLayout={onLayout} style={[styles.phrase, { borderColor: colors.outline }]}>
      <View style={styles.words}>
        {phrase.glosses.map((gloss, at) => (
          <Word key={at} text={itemAt(words, phrase.first + at)} gloss={gloss} look={lookOf(phrase.first + at)} />
        ))}
      </View>
      {phrase.meaning && (
        <Text testID="meaning" tone="textSecondary" style={styles.meaning}>
          {phrase.meaning}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  phrase: { paddingVertical: gap[8], borderBottomWidth: 1 },
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: gap[4] },
  word: { alignItems: 'center', maxWidth: '100%', paddingBottom: gap[4], borderRadius: corner.control },
  // Room for ink that overhangs the word.
  arabic: { paddingHorizontal: gap[12] },
  gloss: { maxWidth: 128, paddingHorizontal: gap[8], writingDirection: 'ltr' },
  meaning: { paddingHorizontal: gap[12] },
});
