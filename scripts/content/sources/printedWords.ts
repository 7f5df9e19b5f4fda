import { itemAt } from '@/lib/content/itemAt';
import { refOf } from '@/lib/quran/structure';
import { wordsOf } from '@/lib/quran/words';
import { readMushafText, readPrintedPages, type PrintedPage } from './quran';

interface SourceWord {
  /** From 1 to 15, on the ayah's page. */
  line: number;
  gloss: string;
}

export interface AlignedWord extends SourceWord {
  /** The source glosses this word and the one before it together; both carry that gloss. */
  sharesGloss: boolean;
}

export interface PrintedAyah {
  /** One for each of `wordsOf` the ayah. */
  words: AlignedWord[];
  /** The print may carry an ayah's number over to the next line. */
  numberLine: number;
}

// By ayah, the index of the word that the source joins to the next one, or splits in two.
export const JOINED: Record<string, number> = { '2:181': 2, '8:6': 3, '13:37': 7, '37:130': 2 };
export const SPLIT: Record<string, number> = { '15:7': 0, '27:20': 3, '36:22': 0 };

function align(key: string, source: SourceWord[]): AlignedWord[] {
  const words = source.map((word) => ({ ...word, sharesGloss: false }));
  const joined = JOINED[key];
  const split = SPLIT[key];
  if (joined !== undefined) words.splice(joined + 1, 0, { ...itemAt(words, joined), sharesGloss: true });
  if (split !== undefined) itemAt(words, split).gloss += ` ${itemAt(words.splice(split + 1, 1), 0).gloss}`;
  return words;
}

/** The printed line and English gloss of every word, by ayah. */
export function readPrintedAyat(pages: PrintedPage[] = readPrintedPages()): PrintedAyah[] {
  const byAyah = new Map<string, SourceWord[]>();
  for (const page of pages) {
    // A word's own line number is wrong once, at 8:6. The line that lists it never is.
    page.ayahs.forEach(({ words }, at) => {
      for (const { parentAyahVerseKey: key, translation } of words) {
        byAyah.set(key, [...(byAyah.get(key) ?? []), { line: at + 1, gloss: translation.text?.trim() ?? '' }]);
      }
    });
  }

  return readMushafText().map((text, id) => {
    const { surah, ayah } = refOf(id);
    const key = `${surah}:${ayah}`;
    const source = byAyah.get(key) ?? [];
    const words = align(key, source.slice(0, -1));
    if (words.length !== wordsOf(text).length) throw new Error(`The printed words of ${key} do not line up`);
    return { words, numberLine: itemAt(source, source.length - 1).line };
  });
}
