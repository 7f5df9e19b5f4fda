import { createStore } from 'zustand/vanilla';
import { localDateKey } from '@/lib/time/dateKey';
import { logPageRead } from '@/lib/tracking/readingLog';
import { readingPlaces, withPlaceMoved } from '../places';
import { firstAyahOfPage, isPage, PAGE_COUNT, pageOf, refOf, type AyahId, type AyahRef } from '../structure';
import { ayahOfWord, firstWordOf, type Mushaf, type WordId } from '../typeset/mushaf';
import { createPageTimer } from './pageTimer';

const SAVE_EVERY_MS = 250;

interface Position {
  word: WordId;
  ayah: AyahId;
}

/** One stay in the reader: the place that its views share, saved as it moves, and the pages read on the way. */
export function createVisit(mushaf: Mushaf, start: WordId) {
  const positionAt = (word: WordId): Position => ({ word, ayah: ayahOfWord(mushaf, word) });
  const store = createStore<Position>(() => positionAt(start));
  let savedAt: AyahRef | undefined;
  let savedWord: WordId | undefined;
  let unsavedPages = 0;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const pageTimer = createPageTimer((page) => {
    logPageRead(localDateKey(new Date()), page);
    unsavedPages++;
  });
  pageTimer.show([pageOf(store.getState().ayah)], Date.now());

  function currentPlace() {
    const { word, ayah } = store.getState();
    return { ...refOf(ayah), word: word - firstWordOf(mushaf, ayah) };
  }

  function save() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    if (savedWord === store.getState().word && unsavedPages === 0) return;
    const from = savedAt;
    const to = { ...currentPlace(), pagesRead: unsavedPages, updatedAt: new Date().toISOString() };
    savedAt = to;
    savedWord = store.getState().word;
    unsavedPages = 0;
    readingPlaces.update((places) => withPlaceMoved(places, from, to));
  }

  /** At the very end, the last pages can never reach the top, so all that show are open. */
  function moveTo(word: WordId, atEnd = false) {
    if (word !== store.getState().word) store.setState(positionAt(word));
    const page = pageOf(store.getState().ayah);
    pageTimer.show(
      Array.from({ length: atEnd ? PAGE_COUNT - page + 1 : 1 }, (_, after) => page + after),
      Date.now(),
    );
    saveTimer ??= setTimeout(save, SAVE_EVERY_MS);
  }

  return {
    mushaf,
    store,
    currentPlace,

    moveTo,

    turnPage(by: number) {
      const page = pageOf(store.getState().ayah) + by;
      if (isPage(page)) moveTo(firstWordOf(mushaf, firstAyahOfPage(page)));
    },

    /** Whether the text can be seen: the app is in front, and no other screen covers the reader. */
    setShown(shown: boolean) {
      if (shown) pageTimer.resume(Date.now());
      else pageTimer.pause(Date.now());
      save();
    },
  };
}

export type Visit = ReturnType<typeof createVisit>;
