import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuranLine, type LineTouch } from '@/components/quran/QuranLine';
import type { Mark } from '@/components/quran/RunMarks';
import { useFirstFrameDrawn } from '@/components/ui/useFirstFrameDrawn';
import { bottomOf, type PlacedRow } from '@/lib/quran/reader/strip';
import { AYAH_COUNT, type AyahId } from '@/lib/quran/structure';
import type { Typesetting } from '@/lib/quran/typeset/line';
import { ayahOfWord } from '@/lib/quran/typeset/mushaf';
import { useTheme } from '@/theme/appearance';
import { size } from '@/theme/metrics';
import { AyahNotes } from './AyahNotes';
import { Basmala, PageEnd, SurahHeading } from './Ornaments';
import { SpokenAyah } from './SpokenAyah';

interface RowsProps {
  rows: readonly PlacedRow[];
  typesetting: Typesetting;
  marks: readonly Mark[];
  touch: LineTouch;
  /** Also offers the ayah after the rows, so that a screen reader inside a long ayah has somewhere to go next. */
  continues?: boolean;
  onNotesHeight?: (ayah: AyahId, height: number) => void;
}

/** Placed rows of any view, in reading order. */
export function Rows({ rows, typesetting, marks, touch, continues = false, onNotesHeight }: RowsProps) {
  const colors = useTheme();
  const { mushaf, width } = typesetting;
  const speaks = useFirstFrameDrawn();
  const drawn: ReactNode[] = [];

  const spoken = (ayah: AyahId, top: number, height: number) =>
    speaks && (
      <SpokenAyah
        key={`spoken ${ayah}`}
        {...{ ayah, typesetting, top, height, touch }}
        bookmarked={marks.some((mark) => mark.ayah === ayah && mark.kind === 'bookmarked')}
      />
    );

  let lastSpoken = -1;
  for (const { row, top } of rows) {
    const { key, height } = row;
    const box = [styles.box, { top, width, height }];
    if (row.kind === 'line') {
      const first = ayahOfWord(mushaf, row.line.from - (row.line.opensWithNumber ? 1 : 0));
      const last = ayahOfWord(mushaf, row.line.to - 1);
      for (let ayah = Math.max(first, lastSpoken + 1); ayah <= last; ayah++) {
        // VoiceOver goes by position, so ayat that share a line are each set a point lower.
        drawn.push(spoken(ayah, top + ayah - first, height - (ayah - first)));
      }
      lastSpoken = last;
      const own = marks.filter(({ ayah }) => ayah >= first && ayah <= last);
      drawn.push(<QuranLine key={key} {...{ typesetting, top, height, colors, touch }} line={row.line} marks={own} />);
    } else if (row.kind === 'notes') {
      drawn.push(<AyahNotes key={key} ayah={row.ayah} top={top} width={width} onHeight={onNotesHeight} />);
    } else {
      drawn.push(
        <View key={key} style={box}>
          {row.kind === 'heading' && <SurahHeading surah={row.surah} typesetting={typesetting} height={height} />}
          {row.kind === 'basmala' && <Basmala surah={row.surah} typesetting={typesetting} height={height} />}
          {row.kind === 'pageEnd' && <PageEnd page={row.page} />}
        </View>,
      );
    }
  }

  const lastRow = rows.at(-1);
  if (continues && lastRow && lastSpoken >= 0 && lastSpoken + 1 < AYAH_COUNT) {
    drawn.push(spoken(lastSpoken + 1, bottomOf(lastRow), size.target));
  }
  return drawn;
}

const styles = StyleSheet.create({ box: { position: 'absolute', justifyContent: 'center' } });
