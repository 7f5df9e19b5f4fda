import { videoOutput } from '@/lib/device/videoOutput';
import type { Station } from './catalogueSchema';
import { player } from './player';
import { createStream } from './stream';
import { catalogueSource } from './streamSource';

/** Video follows the same rules as audio for mirrors, stalls and retries. */
export const liveChannel = createStream(videoOutput, catalogueSource);

/** Shows a channel in place of any audio, until the returned function is called. */
export function watch(station: Station): () => void {
  player.stop();
  liveChannel.play({ kind: 'station', station });
  return liveChannel.stop;
}
