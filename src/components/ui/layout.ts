import { StyleSheet } from 'react-native';
import { gap, size } from '@/theme/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap[8] },
  stack: { gap: gap[12] },
  /** Out of sight and reach, but still laid out, so that a list keeps its place. Only browsers read `visibility`. */
  concealed: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    pointerEvents: 'none',
    visibility: 'hidden',
  },
  margins: { paddingHorizontal: size.pageMargin },
  /** Keeps content readable in a wide window. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
