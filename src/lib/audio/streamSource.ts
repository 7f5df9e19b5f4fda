import { refOf } from '@/lib/quran/structure';
import { catalogue, findById } from './catalogue';
import type { Catalogue } from './catalogueSchema';
import type { Track } from './track';

/** `surah/alafasy/018`, `ayah/alafasy/018010`, or `station/morning/0` for a station's first mirror. */
export type StreamId = `${'surah' | 'ayah' | 'station'}/${string}/${string}`;

export interface StreamSource {
  /** The address to play. */
  resolve(id: StreamId): Promise<string>;
}

const threeDigits = (number: number) => String(number).padStart(3, '0');

/** Each failure moves a station on to its next mirror. */
export function streamIdOf(track: Track, failures = 0): StreamId {
  if (track.kind === 'station') return `station/${track.station.id}/${failures % track.station.mirrors.length}`;
  if (track.kind === 'surah') return `surah/${track.reciter.id}/${threeDigits(track.surah)}`;
  // The basmala is al-Fatiha's first ayah.
  const { surah, ayah } = refOf(track.kind === 'basmala' ? 0 : track.ayah);
  return `ayah/${track.reciter.id}/${threeDigits(surah)}${threeDigits(ayah)}`;
}

function addressIn({ reciters, stations }: Catalogue, id: StreamId): string | undefined {
  const [kind, owner, part] = id.split('/');
  if (kind === 'station') return findById(stations, owner)?.mirrors[Number(part)];
  const folder = findById(reciters, owner)?.[kind === 'surah' ? 'surahFolder' : 'ayahFolder'];
  return folder && `${folder}${part}.mp3`;
}

export const catalogueSource: StreamSource = {
  async resolve(id) {
    const address = addressIn(await catalogue.load(), id);
    if (!address) throw new Error(`The catalogue has no ${id}`);
    return address;
  },
};
