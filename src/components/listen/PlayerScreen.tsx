import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { captionOf } from '@/lib/audio/caption';
import { player, usePlayer } from '@/lib/audio/player';
import { ayahOfTrack, neighbour, type Track } from '@/lib/audio/track';
import { ayahLink } from '@/lib/quran/links';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';
import { gap } from '@/theme/metrics';
import { Emblem } from './Emblem';
import { RepeatChoice } from './RepeatChoice';
import { SeekBar } from './SeekBar';
import { Transport } from './Transport';
import { transportAction } from './transportAction';

function NowPlaying({ track }: { track: Track }) {
  const status = usePlayer((state) => state.status);
  const { title, artist } = captionOf(track);
  const recorded = track.kind !== 'station';
  const steps = { can: (step: -1 | 1) => neighbour(track, step) !== undefined, go: player.skip };
  const detail = recorded ? listen.recording(track.reciter) : listen.player.onAir;
  return (
    <>
      <View style={styles.titles}>
        <Emblem icon={recorded ? 'book-outline' : 'radio-outline'} />
        <Text testID="now-playing" variant="title" align="center" maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
        <Text variant="reading" align="center">
          {artist}
        </Text>
        <Text variant="caption" tone="textSecondary" align="center">
          {status === 'buffering' ? common.loading : detail}
        </Text>
      </View>
      {status === 'failed' && (
        <Banner failure text={`${listen.player.noConnection}. ${listen.player.noConnectionHint}`} />
      )}
      {recorded && <SeekBar />}
      <Transport main={transportAction(status)} steps={recorded ? steps : undefined} />
      {recorded ? <RepeatChoice track={track} /> : <View style={styles.underRadio} />}
    </>
  );
}

function stopAndLeave() {
  player.stop();
  goBack('/listen');
}

export function PlayerScreen() {
  const track = usePlayer((state) => state.track);
  const ayah = ayahOfTrack(track);
  const browse = { label: listen.player.browse, run: () => router.dismissTo('/listen') };
  const actions = (
    <>
      {ayah !== undefined && (
        <IconButton
          icon="book-outline"
          label={listen.player.openReader}
          onPress={() => router.replace(ayahLink(ayah))}
        />
      )}
      {track && <IconButton icon="stop-circle-outline" label={listen.player.stop} onPress={stopAndLeave} />}
    </>
  );
  return (
    <Screen title={listen.player.title} parent="/listen" actions={actions}>
      {track ? (
        <NowPlaying track={track} />
      ) : (
        <Message icon="headset-outline" {...listen.player.idle} action={browse} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, justifyContent: 'center', gap: gap[4] },
  underRadio: { flexGrow: 0.5 },
});
