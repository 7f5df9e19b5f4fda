import { latinDigits } from './digits';

/** Each plain spelling, and the letters that keyboards, other languages and mushaf texts write for it. */
const VARIANTS: Record<string, string> = {
  ا: 'ٱٲٳ',
  ب: 'پٻ',
  ت: 'ٹٺټ',
  ج: 'چ',
  د: 'ڈډ',
  ر: 'ڑړڕ',
  ز: 'ژ',
  ف: 'ڤڢڡ',
  ق: 'ڧڨٯ',
  ك: 'کڪګگڭ',
  ن: 'ںڼ',
  ه: 'ةۃہھە',
  و: 'ۆۇۈۋۄۅ',
  ي: 'ىیےېۍێؠ',
  'بسم الله الرحمن الرحيم': '\ufdfd',
  ae: 'æ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
};

const PLAIN_SPELLING = new Map(
  Object.entries(VARIANTS).flatMap(([plain, variants]) => [...variants].map((variant) => [variant, plain])),
);
const VARIANT = new RegExp(`[${[...PLAIN_SPELLING.keys()].join('')}]`, 'g');

// These marks decompose with a space in front, which would split their word.
const SPACING_MARKS = /[\ufc5e-\ufc63\ufe70-\ufe7f]/g;
// Accents, vowel and recitation marks, tatweel, and the invisible joiners and direction marks.
const MARKS =
  /[\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u0674\u06d6-\u06dc\u06df-\u06e8\u06ea-\u06ed\u0898-\u089f\u08ca-\u08ff\u00ad\u02b9-\u02bf\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const NEITHER_LETTER_NOR_DIGIT = /[^ء-غف-يa-z0-9]+/g;

/**
 * Text as every search compares it: bare Arabic letters, plain Latin ones, Latin digits and single spaces.
 * A hamza gives way to its seat, and ة and ى become ه and ي. Folding twice changes nothing.
 */
export function foldArabic(text: string): string {
  return latinDigits(text.replace(SPACING_MARKS, '').normalize('NFKD').toLowerCase())
    .replace(MARKS, '')
    .replace(VARIANT, (variant) => PLAIN_SPELLING.get(variant) ?? variant)
    .replace(NEITHER_LETTER_NOR_DIGIT, ' ')
    .trim();
}

const withoutSpaces = (folded: string) => folded.replaceAll(' ', '');

/**
 * The items of a short list whose name has every typed word, in the list's order.
 * Spaces do not count, so «عبدالباسط» finds «عبد الباسط». With nothing typed, every item stays.
 */
export function filterByName<T>(items: readonly T[], typed: string, nameOf: (item: T) => string): T[] {
  const words = foldArabic(typed).split(' ');
  return items.filter((item) => {
    const name = withoutSpaces(foldArabic(nameOf(item)));
    return words.every((word) => name.includes(word));
  });
}
