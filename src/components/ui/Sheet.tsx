import { useIsFocused, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { corner, floatingShadow, gap, size } from '@/theme/metrics';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { ScrollingContent } from './Screen';
import { Text } from './Text';
import { useDismissKey } from './useDismissKey';

interface SheetProps {
  title: string;
  /** Where closing leads when there is no history. */
  parent: Href;
  /** Takes the full height and leaves scrolling to the content, as a searchable list needs. */
  tall?: boolean;
  /** Leaves the screen behind undimmed, for sheets whose changes show there. */
  clear?: boolean;
  /** When this changes, the content scrolls back to its top. */
  contentKey?: number;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every route under `app/sheet`, which open over the screen that called them. */
export function Sheet({
  title,
  parent,
  tall = false,
  clear = false,
  contentKey,
  actions,
  footer,
  children,
}: SheetProps) {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const close = () => goBack(parent);
  useDismissKey(close, useIsFocused());

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, !clear && { backgroundColor: colors.scrim }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={close}
        style={{ flexGrow: tall ? 0 : 1, minHeight: tall ? insets.top + gap[24] : '18%' }}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, tall && layout.fill, { backgroundColor: colors.page, borderColor: colors.outline }]}
      >
        <View style={styles.bar}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={layout.fill}>
            {title}
          </Text>
          {actions}
          <IconButton outlined icon="close" label={common.close} onPress={close} />
        </View>
        {tall ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <ScrollingContent key={contentKey}>{children}</ScrollingContent>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // Clipped, or the panel's shadow would fall on the mini player.
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    ...layout.column,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopStartRadius: corner.panel,
    borderTopEndRadius: corner.panel,
    boxShadow: floatingShadow,
  },
  bar: { ...layout.row, minHeight: size.bar, marginTop: gap[8], paddingStart: size.pageMargin, paddingEnd: gap[12] },
  footer: { gap: gap[8], paddingHorizontal: size.pageMargin, paddingVertical: gap[12] },
});
