import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { refOf, type AyahId } from '@/lib/quran/structure';
import { placeWords, type Line, type Typesetting } from '@/lib/quran/typeset/line';
import type { Colors } from '@/theme/colors';
import { RunMarks, type Mark } from './RunMarks';
import { wordElement } from './wordElement';
import { SIDE_ROOM, wordStyle } from './wordStyle';

export interface LineTouch {
  onPress(): void;
  onLongPress(ayah: AyahId): void;
}

interface QuranLineProps {
  typesetting: Typesetting;
  line: Line;
  top: number;
  height: number;
  colors: Colors;
  marks?: readonly Mark[];
  touch?: LineTouch;
}

const LONG_PRESS_MS = 350;

/** One line of the Quran, with each word drawn at its computed place. Screen readers get whole ayat elsewhere. */
function DrawnLine({ typesetting, line, top, height, colors, marks, touch }: QuranLineProps) {
  const { fontSize, width } = typesetting;
  const side = SIDE_ROOM * fontSize;
  const word = wordStyle(fontSize, height, colors.text);

  return (
    <View testID="quran-line" aria-hidden style={[styles.line, { top, width, height }]}>
      {placeWords(typesetting, line).map((run, at) => {
        const { surah, ayah } = refOf(run.ayah);
        const own = marks?.filter((mark) => mark.ayah === run.ayah);
        const frame = {
          testID: `ayah-${surah}-${ayah}`,
          style: [styles.run, { start: run.start, width: run.width, height }],
        };
        const content = (
          <>
            {own && own.length > 0 && <RunMarks run={run} marks={own} typesetting={typesetting} colors={colors} />}
            {run.pieces.map((piece, index) =>
              wordElement(index, piece.text, word, {
                start: piece.start - run.start - side,
                width: piece.width + 2 * side,
              }),
            )}
          </>
        );
        if (!touch)
          return (
            <View key={at} {...frame}>
              {content}
            </View>
          );
        return (
          <Pressable
            key={at}
            {...frame}
            accessible={false}
            tabIndex={-1}
            delayLongPress={LONG_PRESS_MS}
            onPress={touch.onPress}
            onLongPress={() => touch.onLongPress(run.ayah)}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const sameMarks = (a: readonly Mark[] = [], b: readonly Mark[] = []) =>
  a.length === b.length && a.every(({ ayah, kind }, at) => ayah === b[at]?.ayah && kind === b[at].kind);

const PLAIN_PROPS = ['typesetting', 'line', 'top', 'height', 'colors', 'touch'] as const;

export const QuranLine = memo(
  DrawnLine,
  (a, b) => PLAIN_PROPS.every((name) => a[name] === b[name]) && sameMarks(a.marks, b.marks),
);

const styles = StyleSheet.create({
  line: { position: 'absolute' },
  // Word boxes overhang their run, and Android would let them take a neighbour's touches.
  run: { position: 'absolute', pointerEvents: 'box-only', outlineWidth: 0, outlineStyle: 'solid' },
});
