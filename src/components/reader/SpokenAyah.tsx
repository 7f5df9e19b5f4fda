import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { itemAt } from '@/lib/content/itemAt';
import { portableText } from '@/lib/quran/quotation';
import { refOf, type AyahId } from '@/lib/quran/structure';
import type { Typesetting } from '@/lib/quran/typeset/line';
import type { LineTouch } from '@/components/quran/QuranLine';
import { common } from '@/strings/common';
import { quran } from '@/strings/quran';

interface SpokenAyahProps {
  ayah: AyahId;
  typesetting: Typesetting;
  top: number;
  height: number;
  bookmarked: boolean;
  touch: LineTouch;
}

/** A whole ayah for screen readers and keyboards. It lies beneath the ayah's lines, which take the touches. */
export const SpokenAyah = memo(function SpokenAyah({
  ayah,
  typesetting,
  top,
  height,
  bookmarked,
  touch,
}: SpokenAyahProps) {
  const text = portableText(itemAt(typesetting.mushaf.text, ayah));
  const openSheet = () => touch.onLongPress(ayah);
  return (
    <Pressable
      role="button"
      aria-label={common.facts(text, quran.ayah(refOf(ayah).ayah), ...(bookmarked ? [quran.reader.bookmarked] : []))}
      accessibilityHint={quran.reader.ayahHint}
      onPress={openSheet}
      // Otherwise VoiceOver would tap the line that is drawn on top.
      onAccessibilityTap={openSheet}
      style={[styles.target, { top, height, width: typesetting.width }]}
    />
  );
});

const styles = StyleSheet.create({ target: { position: 'absolute' } });
