import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { dismissNotice, noticeStore } from '@/lib/notices/notices';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { corner, floatingShadow, gap, size } from '@/theme/metrics';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

const BRIEF_MS = 2500;
const LONG_MS = 8000;
const ABOVE_TABS_AND_PLAYER = 136;

export function NoticeBar() {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const notice = useStore(noticeStore);

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(dismissNotice, notice.failure || notice.action ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { text, failure, action } = notice;
  function act() {
    dismissNotice();
    action?.run();
  }

  return (
    <View style={[styles.anchor, { bottom: insets.bottom + ABOVE_TABS_AND_PLAYER }]}>
      <View
        role={failure ? 'alert' : 'status'}
        testID="notice"
        style={[
          styles.bar,
          { backgroundColor: failure ? colors.dangerTint : colors.card, borderColor: colors.control },
        ]}
      >
        <Text variant="secondary" tone={failure ? 'danger' : 'text'} style={styles.text}>
          {text}
        </Text>
        {action && <Button kind="plain" label={action.label} onPress={act} style={styles.action} />}
        <IconButton icon="close" label={common.dismissNotice} onPress={dismissNotice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    start: size.pageMargin,
    end: size.pageMargin,
    pointerEvents: 'box-none',
  },
  bar: {
    ...layout.column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: gap[16],
    paddingEnd: gap[4],
    borderWidth: 1,
    borderRadius: corner.large,
    boxShadow: floatingShadow,
  },
  text: { flex: 1, paddingVertical: gap[12] },
  action: { maxWidth: '40%', paddingHorizontal: gap[8] },
});
