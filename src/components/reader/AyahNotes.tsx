import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tafsirTitle } from '@/components/quran/AyahTafsir';
import { Await } from '@/components/ui/Await';
import { Text } from '@/components/ui/Text';
import { refOf, type AyahId } from '@/lib/quran/structure';
import { surahTafsir, surahTranslation, tafsirOf, type Tafsir } from '@/lib/quran/tafsir';
import { settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { useTheme } from '@/theme/appearance';
import { gap } from '@/theme/metrics';

interface AyahNotesProps {
  ayah: AyahId;
  top: number;
  width: number;
  onHeight?: (ayah: AyahId, height: number) => void;
}

/** An entry that covers several ayat is shown once, after the last of them. */
function TafsirAfter({ ayah, entry }: { ayah: AyahId; entry: Tafsir }) {
  if (entry.last !== ayah) return null;
  return (
    <View>
      <Text variant="caption" tone="textQuiet">
        {tafsirTitle(entry)}
      </Text>
      <Text variant="prose" tone="textSecondary" testID="tafsir">
        {entry.text}
      </Text>
    </View>
  );
}

/** The translation and tafsir under an ayah. It reports its height, which only drawing it reveals. */
export const AyahNotes = memo(function AyahNotes({ ayah, top, width, onHeight }: AyahNotesProps) {
  const colors = useTheme();
  const showTafsir = useStored(settings, (chosen) => chosen.showTafsir);
  const showTranslation = useStored(settings, (chosen) => chosen.showTranslation);
  const ref = refOf(ayah);
  return (
    <View
      style={[styles.notes, { top, width }]}
      onLayout={({ nativeEvent: { layout } }) => onHeight?.(ayah, Math.ceil(layout.height))}
    >
      {showTranslation && (
        <Await resource={surahTranslation(ref.surah)}>
          {(english) => (
            <Text
              tone="textSecondary"
              align="end"
              accessibilityLanguage="en"
              testID="translation"
              style={styles.english}
            >
              {english[ref.ayah - 1]}
            </Text>
          )}
        </Await>
      )}
      {showTafsir && (
        <Await resource={surahTafsir(ref.surah)}>
          {(entries) => <TafsirAfter ayah={ayah} entry={tafsirOf(entries, ayah)} />}
        </Await>
      )}
      <View style={[styles.rule, { backgroundColor: colors.outline }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  notes: { position: 'absolute', gap: gap[8], paddingTop: gap[4], paddingBottom: gap[12] },
  english: { writingDirection: 'ltr' },
  rule: { height: 1, marginTop: gap[4] },
});
