import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { player, usePlayer } from '@/lib/audio/player';
import { isRunning } from '@/lib/audio/stream';
import { sameListing, type Track } from '@/lib/audio/track';
import { listen } from '@/strings/listen';

interface PlayableRowProps extends RowProps {
  track: Track;
  offline: boolean;
}

/** Starts its track, or pauses and resumes it if the player already has it. */
export function PlayableRow({ track, offline, subtitle, leading, ...row }: PlayableRowProps) {
  const status = usePlayer((state) => (state.track && sameListing(state.track, track) ? state.status : undefined));
  const running = status !== undefined && isRunning(status);
  const toggle = running ? player.pause : player.resume;
  const mark = (
    <Icon name={running ? 'pause-circle' : 'play-circle-outline'} size={26} tone={status ? 'current' : 'action'} />
  );
  return (
    <Row
      {...row}
      subtitle={offline ? listen.needsConnection : subtitle}
      leading={leading ?? mark}
      trailing={leading ? mark : null}
      accessibilityHint={running ? listen.player.pause : listen.player.play}
      disabled={offline}
      onPress={() => (status ? toggle() : player.play(track))}
    />
  );
}
