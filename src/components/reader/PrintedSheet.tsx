import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { bottomOf, stackRows } from '@/lib/quran/reader/strip';
import type { Mushaf } from '@/lib/quran/typeset/mushaf';
import { fitPrintedPage, type PrintedLines } from '@/lib/quran/typeset/printedPage';
import { Rows } from './Rows';
import type { ViewProps } from './viewProps';

interface PrintedSheetProps extends Pick<ViewProps, 'width' | 'height' | 'marks' | 'touch'> {
  mushaf: Mushaf;
  print: PrintedLines;
  page: number;
}

/** One page of the Madinah print, fitted to the room it has. */
export const PrintedSheet = memo(function PrintedSheet({
  mushaf,
  print,
  page,
  width,
  height,
  marks,
  touch,
}: PrintedSheetProps) {
  const { typesetting, rows } = fitPrintedPage(mushaf, print, page, { width, height });
  const placed = stackRows(rows, 0);
  const pageHeight = Math.max(...placed.map(bottomOf));
  return (
    <ScrollView scrollEnabled={pageHeight > height + 1} contentContainerStyle={styles.grow}>
      <Pressable accessible={false} tabIndex={-1} onPress={touch.onPress} style={styles.sheet}>
        <View testID={`printed-page-${page}`} style={{ width: typesetting.width, height: pageHeight }}>
          <Rows rows={placed} typesetting={typesetting} marks={marks} touch={touch} />
        </View>
      </Pressable>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    cursor: 'auto',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
