import { StyleSheet } from 'react-native';
import { gap, size } from '@/theme/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap[8] },
  stack: { gap: gap[12] },
  margins: { paddingHorizontal: size.pageMargin },
  /** Keeps content readable in a wide window. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
