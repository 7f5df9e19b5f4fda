import { refOf, type AyahId, type AyahRef } from './structure';

/** The reader at an ayah. `markedWords` are word indexes to keep marked, as for a search hit. */
export function ayahLink(id: AyahId, markedWords: readonly number[] = []) {
  const { surah, ayah } = refOf(id);
  const marks = markedWords.length > 0 ? `&words=${markedWords.join('.')}` : '';
  return `/quran/${surah}?ayah=${ayah}${marks}` as const;
}

export const pageLink = (page: number) => `/quran/page/${page}` as const;

/** The reader at a saved place, which inside a long ayah is one of its words. */
export function placeLink({ surah, ayah, word = 0 }: AyahRef & { word?: number }) {
  const within = word > 0 ? `&word=${word}` : '';
  return `/quran/${surah}?ayah=${ayah}${within}` as const;
}

/** The address of a sheet or screen about one ayah. */
export function ayahQuery(id: AyahId) {
  const { surah, ayah } = refOf(id);
  return `surah=${surah}&ayah=${ayah}` as const;
}
