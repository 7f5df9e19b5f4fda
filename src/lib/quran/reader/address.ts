import { foldArabic } from '@/lib/arabic/fold';
import { parseWholeNumber } from '@/lib/arabic/digits';
import { quran } from '@/strings/quran';
import { firstAyahOfPage, idOf, isAyahRef, isPage, surahs, type AyahId } from '../structure';

/** An address as a route or a form gives it. */
export type TypedAddress = Partial<Record<'surah' | 'ayah' | 'page' | 'word' | 'words', string | string[]>>;

export interface Address {
  ayah: AyahId;
  /** An index in that ayah. */
  word: number;
  markedWords: number[];
}

export interface BadAddress {
  field: 'surah' | 'ayah' | 'page';
  problem: string;
}

const numberIn = (typed: string | string[] | undefined) => parseWholeNumber(String(typed));

const bareName = (name: string) =>
  foldArabic(name)
    .replace(/^سوره /, '')
    .replaceAll(' ', '')
    .replace(/^ال/, '');

function ayahAt({ surah, ayah = '', page }: TypedAddress): AyahId | BadAddress {
  if (surah === undefined) {
    const number = numberIn(page) ?? 0;
    return isPage(number) ? firstAyahOfPage(number) : { field: 'page', problem: quran.badAddress.page };
  }

  const number = numberIn(surah);
  const found =
    number === undefined ? surahs.find(({ name }) => bareName(name) === bareName(String(surah))) : surahs[number - 1];
  if (!found)
    return { field: 'surah', problem: number === undefined ? quran.badAddress.surahName : quran.badAddress.surah };

  const ref = { surah: found.number, ayah: String(ayah).trim() === '' ? 1 : (numberIn(ayah) ?? 0) };
  return isAyahRef(ref) ? idOf(ref) : { field: 'ayah', problem: quran.badAddress.ayah(found.name, found.ayahCount) };
}

/** A surah, by number or name, with an optional ayah; or else a page. */
export function parseAddress(typed: TypedAddress): Address | BadAddress {
  const ayah = ayahAt(typed);
  if (typeof ayah !== 'number') return ayah;
  const markedWords = String(typed.words)
    .split('.')
    .flatMap((index) => numberIn(index) ?? []);
  return { ayah, word: numberIn(typed.word) ?? 0, markedWords };
}
