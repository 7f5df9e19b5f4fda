import { useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Spinner } from '@/components/ui/Await';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import type { Station } from '@/lib/audio/catalogueSchema';
import { liveChannel, watch } from '@/lib/audio/liveChannel';
import { VideoSurface } from '@/lib/device/videoOutput';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';
import { AppearanceContext, useAppearance } from '@/theme/appearance';
import { colorsFor } from '@/theme/colors';
import { gap, size } from '@/theme/metrics';

// Video is framed in black whatever the theme.
const colors = colorsFor('dark', 'plain');

export function LiveScreen({ station }: { station: Station }) {
  const { textScale } = useAppearance();
  const { top } = useSafeAreaInsets();
  const status = useStore(liveChannel.state, (state) => state.status);
  useFocusEffect(useCallback(() => watch(station), [station]));

  return (
    <AppearanceContext value={{ colors, textScale }}>
      <StatusBar style="light" />
      <View role="main" style={[styles.screen, { paddingTop: top }]}>
        <View style={styles.bar}>
          <Text role="heading" variant="strong" style={layout.fill}>
            {station.name}
          </Text>
          <IconButton outlined icon="close" label={common.close} onPress={() => goBack('/listen')} />
        </View>
        <View style={layout.fill}>
          <VideoSurface />
          {status === 'buffering' && (
            <View style={styles.waiting}>
              <Spinner />
            </View>
          )}
          {status === 'failed' && (
            <Message
              icon="cloud-offline-outline"
              title={listen.player.noConnection}
              hint={listen.player.noConnectionHint}
              action={{ label: common.retry, run: liveChannel.resume }}
            />
          )}
        </View>
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: { ...layout.row, minHeight: size.bar, paddingStart: size.pageMargin, paddingEnd: gap[12] },
  waiting: { flex: 1, pointerEvents: 'none' },
});
