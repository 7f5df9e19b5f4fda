import { z } from 'zod';
import { defineEntry } from '@/lib/storage/entry';

export const DEFAULT_RECITER_ID = 'alafasy';

const favouriteSchema = z.object({
  type: z.enum(['surah', 'reciter', 'station']),
  /** A surah's number, or an id in the catalogue. */
  refId: z.string().min(1),
  createdAt: z.iso.datetime(),
});

const listeningSchema = z.object({
  preferredReciterId: z.string().min(1),
  favourites: z.array(favouriteSchema),
});

export type Favourite = z.infer<typeof favouriteSchema>;
export type FavouriteRef = Pick<Favourite, 'type' | 'refId'>;
type Listening = z.infer<typeof listeningSchema>;

/** Ids are not checked against the catalogue, so that a backup from another release still restores. */
export const listening = defineEntry<Listening>('listening', listeningSchema, {
  preferredReciterId: DEFAULT_RECITER_ID,
  favourites: [],
});

const isSame = (a: FavouriteRef, b: FavouriteRef) => a.type === b.type && a.refId === b.refId;

export const isFavourite = (favourites: readonly Favourite[], item: FavouriteRef): boolean =>
  favourites.some((favourite) => isSame(favourite, item));

export function setFavourite(item: FavouriteRef, wanted: boolean, now: Date): void {
  const added = wanted ? [{ ...item, createdAt: now.toISOString() }] : [];
  listening.update((current) => ({
    ...current,
    favourites: [...current.favourites.filter((favourite) => !isSame(favourite, item)), ...added],
  }));
}

export const preferReciter = (preferredReciterId: string) =>
  listening.update((current) => ({ ...current, preferredReciterId }));
