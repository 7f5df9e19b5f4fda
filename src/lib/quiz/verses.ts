import { itemAt } from '@/lib/content/itemAt';
import { AYAH_COUNT, surahOf, type AyahId, type Surah } from '@/lib/quran/structure';
import { wordsOf, type MushafText } from '@/lib/quran/words';
import { GAP } from './question';
import { range, shuffled, type Random } from './lists';

export const FOLDED_TEXT_FILE = 'quiz_folded_text';

const NEAR = 10;
const FAR = 40;
const OPTION_WORDS = 10;

/** The mushaf's text, and the same text folded word for word, by which repeated wording is recognised. */
export interface Verses {
  text: MushafText;
  folded: readonly string[];
}

/** Some words of an ayah: as they are shown, and as they are compared. */
export interface Wording {
  shown: string;
  folded: string;
}

export const ayatOf = ({ firstAyah, ayahCount }: Surah): AyahId[] => range(firstAyah, firstAyah + ayahCount - 1);

export const wordCount = ({ folded }: Verses, id: AyahId): number => itemAt(folded, id).split(' ').length;

/** Takes the same bounds as `slice`. */
export const wordingOf = ({ text, folded }: Verses, id: AyahId, from?: number, to?: number): Wording => ({
  shown: wordsOf(itemAt(text, id)).slice(from, to).join(' '),
  folded: itemAt(folded, id).split(' ').slice(from, to).join(' '),
});

/** An ayah, or its start if it is too long for an option. */
export function openingOf(verses: Verses, id: AyahId): Wording {
  const { shown, folded } = wordingOf(verses, id, 0, OPTION_WORDS);
  return { shown: wordCount(verses, id) > OPTION_WORDS ? `${shown} ${GAP}` : shown, folded };
}

/** Every ayah that has these folded words in a row. */
export function ayatWith({ folded }: Verses, words: string): AyahId[] {
  const ids: AyahId[] = [];
  folded.forEach((ayah, id) => {
    if (ayah.includes(words) && ` ${ayah} `.includes(` ${words} `)) ids.push(id);
  });
  return ids;
}

export function isFoundInOneSurah(verses: Verses, id: AyahId): boolean {
  return ayatWith(verses, itemAt(verses.folded, id)).every((other) => surahOf(other) === surahOf(id));
}

/** Where believable wrong answers come from: the surah's own nearby ayat first, then those around them. */
export function neighboursOf(id: AyahId, random: Random): AyahId[] {
  const around = shuffled(range(Math.max(0, id - FAR), Math.min(AYAH_COUNT - 1, id + FAR)), random);
  const isNear = (other: AyahId) => Math.abs(other - id) <= NEAR && surahOf(other) === surahOf(id);
  return [...around.filter(isNear), ...around.filter((other) => !isNear(other))];
}
