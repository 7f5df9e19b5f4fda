import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { arabicDigits } from '@/lib/arabic/digits';
import { surahByNumber } from '@/lib/quran/structure';
import type { Typesetting } from '@/lib/quran/typeset/line';
import { basmalaAbove } from '@/lib/quran/words';
import { quran } from '@/strings/quran';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';
import { fonts } from '@/theme/type';

interface OpeningProps {
  surah: number;
  typesetting: Typesetting;
  height: number;
}

/** The eight-pointed star of the app's icon. */
function Star({ size, color }: { size: number; color: string }) {
  const square = { width: size, height: size, borderWidth: 1, borderColor: color };
  return (
    <View>
      <View style={square} />
      <View style={[square, styles.turned]} />
    </View>
  );
}

export function SurahHeading({ surah, typesetting: { fontSize }, height }: OpeningProps) {
  const colors = useTheme();
  const frameHeight = Math.min(height - gap[4], fontSize * 1.95);
  const star = <Star size={Math.round(frameHeight * 0.3)} color={colors.control} />;
  return (
    <View
      style={[styles.frame, { height: frameHeight, backgroundColor: colors.recessed, borderColor: colors.control }]}
    >
      {star}
      <NativeText
        role="heading"
        allowFontScaling={false}
        style={[
          styles.name,
          { fontSize: Math.min(fontSize * 0.92, 30), lineHeight: frameHeight - 2, color: colors.text },
        ]}
      >
        {quran.surah(surahByNumber(surah).name)}
      </NativeText>
      {star}
    </View>
  );
}

export function Basmala({ surah, typesetting: { mushaf, fontSize }, height }: OpeningProps) {
  const basmala = basmalaAbove(mushaf.text, surah);
  return (
    <NativeText
      testID="basmala"
      allowFontScaling={false}
      style={[styles.basmala, { fontSize, lineHeight: height, color: useTheme().text }]}
    >
      {basmala}
    </NativeText>
  );
}

export function PageEnd({ page }: { page: number }) {
  const rule = <View style={[styles.rule, { backgroundColor: useTheme().outline }]} />;
  return (
    <View testID={`page-end-${page}`} style={styles.pageEnd}>
      {rule}
      <Text variant="caption" tone="textQuiet" maxFontSizeMultiplier={1.2}>
        {arabicDigits(page)}
      </Text>
      {rule}
    </View>
  );
}

const centredText = { textAlign: 'center', writingDirection: 'rtl', userSelect: 'none' } as const;

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gap[16],
    borderWidth: 1,
    borderRadius: corner.control,
  },
  turned: { position: 'absolute', transform: [{ rotate: '45deg' }] },
  name: { ...centredText, flex: 1, fontFamily: fonts.prose },
  // The margin keeps it on one line at the largest size on the narrowest phone.
  basmala: { ...centredText, marginHorizontal: -gap[16], fontFamily: fonts.quran },
  pageEnd: { flexDirection: 'row', alignItems: 'center', gap: gap[12] },
  rule: { flex: 1, height: 1 },
});
