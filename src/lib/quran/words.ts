import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { refOf, type AyahId } from './structure';

/** The mushaf's text, one string an ayah. It is shown byte for byte, and only in the Quran font. */
export type MushafText = readonly string[];

export const QUARTER_SIGN = '۞\u00a0';

/** An ayah's words. Every word index in the app counts these; the quarter sign is not a word. */
export const wordsOf = (ayahText: string): string[] => ayahText.replace(QUARTER_SIGN, '').split(/[ \u00a0]/);

/** What follows an ayah's last word. The Quran font draws the digits inside an ornament. */
export const ayahEnding = (id: AyahId): string => `\u00a0${arabicDigits(refOf(id).ayah)}`;

/** An ayah with its number, for the Quran font. */
export const numberedAyah = (text: MushafText, id: AyahId): string => itemAt(text, id) + ayahEnding(id);

/** An ayah's words as they are drawn: any quarter sign stays with the first, and the number with the last. */
export function drawnWordsOf(text: MushafText, id: AyahId, numbered = true): string[] {
  const ayahText = itemAt(text, id);
  const words = wordsOf(ayahText);
  if (ayahText.startsWith(QUARTER_SIGN)) words[0] = QUARTER_SIGN + itemAt(words, 0);
  if (numbered) words[words.length - 1] += ayahEnding(id);
  return words;
}

// Above these surahs the print joins the basmala to the ب that ends the surah before.
const BASMALA_WITH_SHADDA = [95, 97];

export function basmalaAbove(text: MushafText, surah: number): string {
  const basmala = itemAt(text, 0);
  return BASMALA_WITH_SHADDA.includes(surah) ? basmala.replace('ب', 'ب\u0651') : basmala;
}
