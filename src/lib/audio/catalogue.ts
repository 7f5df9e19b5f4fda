import { readContent } from '@/lib/content/files';
import { lazyResource } from '@/lib/content/resource';
import type { Catalogue, Reciter } from './catalogueSchema';
import { DEFAULT_RECITER_ID } from './listening';

export const catalogue = lazyResource(() => readContent<Catalogue>('listening_catalogue'));

export const findById = <Item extends { id: string }>(items: readonly Item[], id: string | undefined) =>
  items.find((item) => item.id === id);

/** The default stands in for an id that this release does not know. */
export function reciterOrDefault(reciters: readonly Reciter[], id: string): Reciter {
  const reciter = findById(reciters, id) ?? findById(reciters, DEFAULT_RECITER_ID);
  if (!reciter) throw new Error('The catalogue lacks the default reciter');
  return reciter;
}

/** Who recites ayah by ayah in place of `wanted`: that recording, another in the same voice, or the default. */
export function ayahReciter(reciters: readonly Reciter[], wanted: Reciter): Reciter {
  if (wanted.ayahFolder) return wanted;
  const sameVoice = reciters.find(({ name, ayahFolder }) => name === wanted.name && ayahFolder);
  return sameVoice ?? reciterOrDefault(reciters, DEFAULT_RECITER_ID);
}
