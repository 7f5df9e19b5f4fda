import { refOf, type AyahId } from './structure';

/** The reader at an ayah. `markedWords` are word indexes to keep marked, as for a search hit. */
export function ayahLink(id: AyahId, markedWords: readonly number[] = []) {
  const { surah, ayah } = refOf(id);
  const marks = markedWords.length > 0 ? `&words=${markedWords.join('.')}` : '';
  return `/quran/${surah}?ayah=${ayah}${marks}` as const;
}

export const pageLink = (page: number) => `/quran/page/${page}` as const;
