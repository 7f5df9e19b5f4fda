import { StyleSheet, View } from 'react-native';
import type { AyahId } from '@/lib/quran/structure';
import type { Run, Typesetting } from '@/lib/quran/typeset/line';
import { UNITS_PER_EM } from '@/lib/quran/typeset/mushaf';
import type { Colors } from '@/theme/colors';
import { corner } from '@/theme/metrics';

/** A reason for an ayah to stand out. Of the kinds that tint it, the first listed wins. */
export type Mark =
  | { ayah: AyahId; kind: 'selected' | 'recited' | 'arrived' | 'bookmarked' }
  | { ayah: AyahId; kind: 'matched'; words: readonly number[] };

interface RunMarksProps {
  run: Run;
  marks: readonly Mark[];
  typesetting: Typesetting;
  colors: Colors;
}

const BANDS = { selected: 'actionTint', recited: 'currentTint', arrived: 'currentTint' } as const;
const OVERLAP_EM = 0.1;

/** What is drawn behind the words of a marked ayah. */
export function RunMarks({ run, marks, typesetting: { mushaf, fontSize }, colors }: RunMarksProps) {
  const overlap = OVERLAP_EM * fontSize;
  const behind = (start: number, width: number) => ({ start: start - run.start - overlap, width: width + 2 * overlap });
  const band = marks.find((mark): mark is Mark & { kind: keyof typeof BANDS } => mark.kind in BANDS);
  const matched = marks.flatMap((mark) => (mark.kind === 'matched' ? mark.words : []));
  const ornament = (mushaf.ornament * fontSize) / UNITS_PER_EM;

  return (
    <>
      {band && (
        <View
          testID={`${band.kind}-ayah`}
          style={[styles.tint, behind(run.start, run.width), { backgroundColor: colors[BANDS[band.kind]] }]}
        />
      )}
      {run.endsAyah && marks.some(({ kind }) => kind === 'bookmarked') && (
        <View
          testID="bookmarked-ayah"
          style={[
            styles.tint,
            styles.underline,
            behind(run.start + run.width - ornament, ornament),
            { backgroundColor: colors.action },
          ]}
        />
      )}
      {run.pieces
        .filter(({ word }) => matched.includes(word))
        .map(({ word, start, width }) => (
          <View
            key={word}
            testID="marked-word"
            style={[
              styles.tint,
              styles.match,
              behind(start, width),
              { backgroundColor: colors.currentTint, borderColor: colors.current },
            ]}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', top: 1, bottom: 1, borderRadius: corner.control },
  match: { borderWidth: 1 },
  underline: { top: '84%', bottom: '9%' },
});
