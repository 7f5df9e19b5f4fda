import { LocaleProvider, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@/components/listen/MiniPlayer';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { layout } from '@/components/ui/layout';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { RightToLeft } from '@/components/ui/RightToLeft';
import { useTheme } from '@/theme/appearance';

/** In the tabs, the tab bar carries the mini player above itself. */
function MiniPlayerOutsideTabs() {
  return useSegments()[0] === '(tabs)' ? null : <MiniPlayer />;
}

/** What surrounds every screen. It keeps the side and bottom safe areas; screens keep the top one. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { bottom, left, right } = useSafeAreaInsets();
  const frame = { backgroundColor: useTheme().page, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };
  return (
    <LocaleProvider direction="rtl">
      <RightToLeft style={[layout.fill, frame]}>
        <View style={layout.fill}>{children}</View>
        <MiniPlayerOutsideTabs />
        <NoticeBar />
        <ConfirmDialog />
      </RightToLeft>
    </LocaleProvider>
  );
}
