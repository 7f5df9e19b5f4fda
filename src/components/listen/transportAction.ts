import { player } from '@/lib/audio/player';
import type { StreamStatus } from '@/lib/audio/stream';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';

/** What the player's main button shows and does. */
export function transportAction(status: StreamStatus) {
  if (status === 'failed') return { icon: 'refresh', label: common.retry, onPress: player.resume } as const;
  if (status === 'paused') return { icon: 'play', label: listen.player.play, onPress: player.resume } as const;
  return { icon: 'pause', label: listen.player.pause, onPress: player.pause } as const;
}
