import { foldArabic } from '@/lib/arabic/fold';
import { foldKeepingHamza, withAlifsWrittenOut } from './spelling';

/** A word to look for, in the foldings that matching needs. */
export interface QueryWord {
  folded: string;
  withHamza: string;
  withAlifs: string;
}

export type Phrase = readonly QueryWord[];

const ARABIC_LETTER = /[ء-ي]/;
const QUOTED = /[﴿﴾{]([^﴿﴾{}]*)[﴿﴾}]/g;
const CITATION = /[[(][^[\]()]{0,40}[0-9٠-٩۰-۹][^[\]()]{0,12}[\])]/g;

const arabicWords = (folded: string) => folded.match(/[ء-ي]+/g) ?? [];

/** The ayat in shared text, without what introduces them or cites them. */
function quotedPart(typed: string): string {
  const text = typed.replace(CITATION, ' ');
  const quotes = text.match(QUOTED)?.filter((quote) => ARABIC_LETTER.test(foldArabic(quote)));
  return quotes?.length ? quotes.join(' ') : text;
}

/** The Arabic words of a query. Numbers and Latin letters are left out, and a lone و joins the word after it. */
export function phraseOf(typed: string): Phrase {
  const text = quotedPart(typed);
  const [folded = [], withHamza = [], withAlifs = []] = [
    foldArabic(text),
    foldKeepingHamza(text),
    foldArabic(withAlifsWrittenOut(text)),
  ].map((spelling) => arabicWords(spelling.replace(/(^| )و (?=[ء-ي])/g, '$1و')));
  // A stray mark can become a word in one folding only. Plain folding then serves for that one too.
  const aligned = (words: string[], at: number) => (words.length === folded.length ? words[at] : undefined);
  return folded.map((word, at) => ({
    folded: word,
    withHamza: aligned(withHamza, at) ?? word,
    withAlifs: aligned(withAlifs, at) ?? word,
  }));
}

export const letterCount = (phrase: Phrase): number => phrase.reduce((sum, { folded }) => sum + folded.length, 0);

const BASMALA = phraseOf('بسم الله الرحمن الرحيم');

/** What follows an opening basmala, which many apps copy along with a surah's first ayah. */
export function afterBasmala(phrase: Phrase): Phrase {
  return BASMALA.every(({ folded }, at) => phrase[at]?.folded === folded) ? phrase.slice(BASMALA.length) : [];
}
