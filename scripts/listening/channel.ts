import { readFileSync } from 'node:fs';

// A minute of one colour, as VP9 in a single MP4 fragment.
const video = readFileSync('scripts/listening/blank.mp4');
const fragmentStart = video.indexOf('moof') - 4;

const PLAYLIST = `#EXTM3U
#EXT-X-VERSION:7
#EXT-X-TARGETDURATION:60
#EXT-X-MAP:URI="header.mp4"
#EXTINF:60,
fragment.mp4
#EXT-X-ENDLIST
`;

/** The part of a small HLS stream that an address asks for, if it asks for one. */
export function channelFile(address: string): { type: string; bytes: Buffer } | undefined {
  if (address.endsWith('.m3u8')) return { type: 'application/vnd.apple.mpegurl', bytes: Buffer.from(PLAYLIST) };
  if (address.endsWith('header.mp4')) return { type: 'video/mp4', bytes: video.subarray(0, fragmentStart) };
  if (address.endsWith('fragment.mp4')) return { type: 'video/mp4', bytes: video.subarray(fragmentStart) };
  return undefined;
}
