import { StyleSheet, type TextStyle } from 'react-native';
import { fonts } from '@/theme/type';

// In em. A word's box is this much larger than the word, since phones clip ink at a text's edge.
export const SIDE_ROOM = 0.6;
const TOP_ROOM = 0.3;

const made = new Map<string, TextStyle>();

/** All that a line's words share. A registered style is resolved once, and an inline one for every word. */
export function wordStyle(fontSize: number, lineHeight: number, color: string): TextStyle {
  const key = `${fontSize} ${lineHeight} ${color}`;
  const known = made.get(key);
  if (known) return known;

  const above = Math.round(TOP_ROOM * fontSize);
  const { word } = StyleSheet.create<{ word: TextStyle }>({
    word: {
      position: 'absolute',
      top: -above,
      fontFamily: fonts.quran,
      fontSize,
      lineHeight: lineHeight + 2 * above,
      color,
      textAlign: 'center',
      writingDirection: 'rtl',
      pointerEvents: 'none',
      userSelect: 'none',
    },
  });
  made.set(key, word);
  return word;
}
