import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().outline }]} />;
}

// Lists here are replaced by searches, not prepended to, so holding the old first row in place would mislead.
const UNANCHORED = { disabled: true };

// The phones' default. A browser's is twice that, which makes a list slow to open.
const DRAW_DISTANCE = 250;

/** A long, virtualised list of rows. It scrolls itself. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={UNANCHORED}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: size.pageMargin },
  content: { paddingBottom: gap[24] },
});
