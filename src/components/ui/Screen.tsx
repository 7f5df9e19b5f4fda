import { LinearGradient } from 'expo-linear-gradient';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';
import { goBack } from './goBack';
import { BACKWARD } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** Shows a back button, which leads here when there is no history. Tabs have none. */
  parent?: Href;
  /** Shows a back button that stays within the route, as between the steps of one. */
  onBack?: () => void;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Turn off when the content scrolls itself, as a `List` does. It then gets no margins either. */
  scrolls?: boolean;
  /** Stays put under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, parent, onBack, actions, scrolls = true, footer, children }: ScreenProps) {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const back = parent ? () => goBack(parent) : onBack;
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.page }]}>
      {colors.wash !== colors.page && <LinearGradient colors={[colors.wash, colors.page]} style={styles.wash} />}
      <View role="main" style={[layout.fill, layout.column, { paddingTop: insets.top }]}>
        <View style={[styles.bar, !back && styles.tabBar]}>
          {back && <IconButton outlined icon={BACKWARD} label={common.back} onPress={back} />}
          <Text
            role="heading"
            variant={back ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.15}
            style={layout.fill}
          >
            {title}
          </Text>
          {actions}
        </View>
        {scrolls ? <ScrollingContent>{children}</ScrollingContent> : <View style={layout.fill}>{children}</View>}
        {footer && <View style={[styles.footer, { borderColor: colors.outline }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Cards down a page, with its margins. Focusable, so that a keyboard can scroll it. */
export function ScrollingContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', top: 0, start: 0, end: 0, height: 360 },
  bar: { ...layout.row, minHeight: size.bar + gap[4], paddingHorizontal: gap[12], paddingVertical: gap[4] },
  tabBar: { paddingStart: size.pageMargin, paddingTop: gap[12] },
  content: { flexGrow: 1, gap: gap[20], padding: size.pageMargin, paddingTop: gap[8], paddingBottom: gap[24] },
  footer: { gap: gap[8], paddingHorizontal: size.pageMargin, paddingVertical: gap[12], borderTopWidth: 1 },
});
