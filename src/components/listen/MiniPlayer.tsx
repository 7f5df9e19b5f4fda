import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { captionOf } from '@/lib/audio/caption';
import { player, usePlayer } from '@/lib/audio/player';
import type { Track } from '@/lib/audio/track';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';
import { useTheme } from '@/theme/appearance';
import { corner, floatingShadow, gap, size } from '@/theme/metrics';
import { transportAction } from './transportAction';

const WAITS = { failed: listen.player.noConnection, buffering: common.loading };

function Panel({ track }: { track: Track }) {
  const colors = useTheme();
  const status = usePlayer((state) => state.status);
  const { title, artist } = captionOf(track);
  const failed = status === 'failed';
  const detail = failed || status === 'buffering' ? WAITS[status] : artist;
  if (usePathname() === '/player') return null;

  return (
    <View style={styles.frame}>
      <View
        testID="mini-player"
        role="region"
        aria-label={listen.player.title}
        style={[styles.panel, { backgroundColor: colors.card, borderColor: failed ? colors.danger : colors.outline }]}
      >
        <Touchable
          aria-label={listen.player.open(common.facts(title, detail))}
          onPress={() => router.navigate('/player')}
          style={styles.titles}
        >
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {title}
          </Text>
          <Text
            variant="caption"
            tone={failed ? 'danger' : 'textSecondary'}
            role={failed ? 'alert' : undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {detail}
          </Text>
        </Touchable>
        <IconButton {...transportAction(status)} tone="action" />
        <IconButton icon="close" label={listen.player.stop} onPress={player.stop} />
      </View>
    </View>
  );
}

/** Takes its own room in the layout, so that it covers nothing. */
export function MiniPlayer() {
  const track = usePlayer((state) => state.track);
  return track ? <Panel track={track} /> : null;
}

const styles = StyleSheet.create({
  frame: { ...layout.column, paddingHorizontal: gap[12], paddingTop: gap[4], paddingBottom: gap[8] },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: gap[8],
    borderWidth: 1,
    borderRadius: corner.panel,
    boxShadow: floatingShadow,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: size.bar, paddingStart: gap[20], paddingVertical: gap[4] },
});
