import { Stack } from 'expo-router';
import { PrayerServices } from '@/components/prayer/PrayerServices';
import { AppFrame } from '@/components/shell/AppFrame';
import { CrashedScreen } from '@/components/shell/CrashScreen';
import { Themed } from '@/components/shell/Themed';
import { useLaunch } from '@/components/shell/useLaunch';

export { CrashedApp as ErrorBoundary } from '@/components/shell/CrashScreen';

// From iOS 26 a sideways drag anywhere goes back, which would take page turns and sliders. The edge swipe stays.
const PAGE = { headerShown: false, fullScreenGestureEnabled: false } as const;

const SHEET = {
  ...PAGE,
  // Contained, so that notices and the mini player stay above it.
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout() {
  if (!useLaunch()) return null;
  return (
    <Themed>
      <AppFrame>
        <Stack
          unstable_screenErrorBoundary={CrashedScreen}
          screenOptions={({ route }) => (route.name.startsWith('sheet/') ? SHEET : PAGE)}
        />
        <PrayerServices />
      </AppFrame>
    </Themed>
  );
}
