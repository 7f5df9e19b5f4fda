import type { Caption } from '@/lib/device/mediaOutput';
import { refOf, surahByNumber, surahOf } from '@/lib/quran/structure';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';
import type { Track } from './track';

/** How a track is named in the player and on the lock screen. */
export function captionOf(track: Track): Caption {
  if (track.kind === 'station') return { title: track.station.name, artist: listen.topics[track.station.topic] };
  const artist = track.reciter.name;
  if (track.kind === 'surah') return { title: listen.surah(surahByNumber(track.surah).name), artist };
  const place = track.kind === 'basmala' ? listen.basmala : listen.ayah(refOf(track.ayah).ayah);
  return { title: common.facts(surahOf(track.ayah).name, place), artist };
}
