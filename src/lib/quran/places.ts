import { z } from 'zod';
import { defineEntry } from '@/lib/storage/entry';
import { isAyahRef, type AyahRef } from './structure';

const ayahFields = { surah: z.int(), ayah: z.int(), updatedAt: z.iso.datetime() };

const bookmarkSchema = z.object(ayahFields).refine(isAyahRef);

const placeSchema = z
  .object({
    ...ayahFields,
    /** Its index in the ayah. */
    word: z.int().min(0),
    /** How many pages were read on the way here. */
    pagesRead: z.int().min(0),
  })
  .refine(isAyahRef);

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type Place = z.infer<typeof placeSchema>;

/** Where each recent reading stopped, newest first. The first is the last position, which Resume opens. */
export const readingPlaces = defineEntry<Place[]>('places', z.array(placeSchema), []);

/** Set by hand, newest first. Nothing automatic changes them. */
export const bookmarks = defineEntry<Bookmark[]>('bookmarks', z.array(bookmarkSchema), []);

export const isSameAyah = (a: AyahRef, b: AyahRef): boolean => a.surah === b.surah && a.ayah === b.ayah;

const newestFirst = (a: Bookmark, b: Bookmark) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

// The newest few places with at least each of these many pages are kept, so a short reading cannot push out a long one.
const PAGE_TIERS = [0, 1, 2, 10];
const KEPT_PER_TIER = 4;

function pruned(places: Place[]): Place[] {
  const kept = PAGE_TIERS.flatMap((pages) =>
    places.filter(({ pagesRead }) => pagesRead >= pages).slice(0, KEPT_PER_TIER),
  );
  return places.filter((place) => kept.includes(place));
}

/** The places after a reading has moved from `from`, where it was last saved, to `to`, reading `to.pagesRead` pages. */
export function withPlaceMoved(places: readonly Place[], from: AyahRef | undefined, to: Place): Place[] {
  const earlier = places.find((place) => isSameAyah(place, from ?? to));
  // A reading that passes over another's place leaves it there, so only the first save can take one up.
  const others = places.filter((place) => place !== earlier);
  return pruned([{ ...to, pagesRead: to.pagesRead + (earlier?.pagesRead ?? 0) }, ...others]);
}

/** The places worth offering beside the last position: the newest, always with the longest reading among them. */
export function earlierPlaces([last, ...earlier]: readonly Place[], count: number): Place[] {
  const distinct = earlier.filter((place) => !last || !isSameAyah(place, last));
  const [longest] = [...distinct].sort((a, b) => b.pagesRead - a.pagesRead);
  if (!longest) return [];
  return [longest, ...distinct.filter((place) => place !== longest)].slice(0, count).sort(newestFirst);
}

/** Removes an item from `bookmarks` or `readingPlaces`, and returns the way to undo that. */
export function removeSaved<Item extends Bookmark>(
  list: { update(change: (items: Item[]) => Item[]): void },
  item: Item,
): () => void {
  list.update((items) => items.filter((each) => each !== item));
  return () => list.update((items) => [item, ...items.filter((each) => !isSameAyah(each, item))].sort(newestFirst));
}

export function addBookmark({ surah, ayah }: AyahRef, now: Date): void {
  const added = { surah, ayah, updatedAt: now.toISOString() };
  bookmarks.update((items) => [added, ...items.filter((each) => !isSameAyah(each, added))]);
}
