import { useState } from 'react';
import { View } from 'react-native';
import { Await } from '@/components/ui/Await';
import { settings } from '@/lib/settings/settings';
import { portableText } from '@/lib/quran/quotation';
import type { AyahId } from '@/lib/quran/structure';
import { setParagraph, type Typesetting } from '@/lib/quran/typeset/line';
import { measuredMushaf } from '@/lib/quran/typeset/loadMushaf';
import { firstWordOf } from '@/lib/quran/typeset/mushaf';
import { lineHeightAt } from '@/lib/quran/typeset/rows';
import { useStored } from '@/lib/storage/useStored';
import { useTheme } from '@/theme/appearance';
import { QuranLine } from './QuranLine';

interface Ayat {
  first: AyahId;
  last?: AyahId;
}

/** Consecutive ayat as one centred paragraph, at a known width and size. */
export function SetPassage({ typesetting, first, last = first }: Ayat & { typesetting: Typesetting }) {
  const colors = useTheme();
  const { mushaf, fontSize, width } = typesetting;
  const lines = setParagraph(typesetting, firstWordOf(mushaf, first), firstWordOf(mushaf, last + 1), 'center');
  const height = lineHeightAt(fontSize);
  const label = portableText(mushaf.text.slice(first, last + 1).join('. '));
  return (
    <View accessible role="img" aria-label={label} style={{ width, height: lines.length * height }}>
      {lines.map((line, at) => (
        <QuranLine
          key={line.from}
          typesetting={typesetting}
          line={line}
          top={at * height}
          height={height}
          colors={colors}
        />
      ))}
    </View>
  );
}

// Passages sit inside cards and among prose, so they are set a little smaller than the reader.
const PASSAGE_SCALE = 0.88;

/** Consecutive ayat of one surah, for screens other than the reader. */
export function QuranPassage({ first, last }: Ayat) {
  const fontSize = useStored(settings, ({ quranFontPt }) => Math.max(18, Math.round(quranFontPt * PASSAGE_SCALE)));
  const [width, setWidth] = useState(0);
  return (
    <View style={{ alignSelf: 'stretch' }} onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}>
      <Await resource={measuredMushaf}>
        {(mushaf) => width > 0 && <SetPassage typesetting={{ mushaf, fontSize, width }} first={first} last={last} />}
      </Await>
    </View>
  );
}
