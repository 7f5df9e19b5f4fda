import {
  AYAH_COUNT,
  opensWithBasmala,
  refOf,
  surahByNumber,
  surahOf,
  surahs,
  type AyahId,
} from '@/lib/quran/structure';
import type { Reciter, Station } from './catalogueSchema';

/** One file or stream. A `basmala` is recited before its `ayah`, the first of a surah. */
export type Track =
  | { kind: 'surah'; reciter: Reciter; surah: number }
  | { kind: 'ayah' | 'basmala'; reciter: Reciter; ayah: AyahId }
  | { kind: 'station'; station: Station };

export type Repeat = 'off' | 'ayah' | 'surah';

/** Where a recitation from this ayah begins. */
export function ayahTrack(reciter: Reciter, ayah: AyahId): Track {
  const ref = refOf(ayah);
  return { kind: ref.ayah === 1 && opensWithBasmala(ref.surah) ? 'basmala' : 'ayah', reciter, ayah };
}

/** A surah from its start: in one file, which has no gaps, where the recording has one. */
export const surahTrack = (reciter: Reciter, surah: number): Track =>
  reciter.surahFolder ? { kind: 'surah', reciter, surah } : ayahTrack(reciter, surahByNumber(surah).firstAyah);

export const ayahOfTrack = (track: Track | undefined): AyahId | undefined =>
  track && 'ayah' in track ? track.ayah : undefined;

function listingOf(track: Track): string {
  if (track.kind === 'station') return track.station.id;
  return `${track.reciter.id}/${track.kind === 'surah' ? track.surah : surahOf(track.ayah).number}`;
}

/** Whether two tracks are one row of a list: the same station, or the same surah of one recording. */
export const sameListing = (a: Track, b: Track): boolean => listingOf(a) === listingOf(b);

/** Where the previous (−1) and next (1) buttons lead. */
export function neighbour(track: Track, step: -1 | 1): Track | undefined {
  if (track.kind === 'station') return undefined;
  if (track.kind === 'surah') {
    const surah = track.surah + step;
    return surah >= 1 && surah <= surahs.length ? { ...track, surah } : undefined;
  }
  if (track.kind === 'basmala' && step === 1) return { ...track, kind: 'ayah' };
  const ayah = track.ayah + step;
  return ayah >= 0 && ayah < AYAH_COUNT ? ayahTrack(track.reciter, ayah) : undefined;
}

/** What plays when a track ends. */
export function successor(track: Track, repeat: Repeat): Track | undefined {
  if (track.kind === repeat) return track;
  if (track.kind === 'ayah' && repeat === 'surah') {
    const { firstAyah, ayahCount } = surahOf(track.ayah);
    if (track.ayah === firstAyah + ayahCount - 1) return ayahTrack(track.reciter, firstAyah);
  }
  return neighbour(track, 1);
}
