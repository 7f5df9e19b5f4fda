import type { DhikrPart, QuranRange } from '@/lib/adhkar/chapters';
import { itemAt } from '@/lib/content/itemAt';
import { idOf } from '@/lib/quran/structure';
import { wordsOf, type MushafText } from '@/lib/quran/words';
import { numbersIn } from './table';
import { tidyText, withoutTatweel } from './tidy';

const withAnyVowels = (phrase: string) => [...phrase].map((letter) => `${letter}\\p{M}*`).join('');

const BASMALA = withAnyVowels('بسم الله الرحمن الرحيم');
const REFUGE = withAnyVowels('أعوذ بالله من الشيطان الرجيم');
// Ornate brackets around digits are ayah numbers, not quotations.
const QUOTED = '﴿[^\\d﴾]+﴾';

/** `2:285-286`, or `23:14/18-21` for some of the words. */
function rangeOf(passage: string, mushaf: MushafText): QuranRange {
  const [surah, ayat = '', words] = passage.split(/[:/]/);
  const ids = numbersIn(ayat).map((ayah) => idOf({ surah: Number(surah), ayah }));
  const range = { first: Math.min(...ids), last: Math.max(...ids) };
  if (!words) return range;
  const allWords = ids.flatMap((id) => wordsOf(itemAt(mushaf, id)));
  const excerpt = numbersIn(words).map((word) => itemAt(allWords, word - 1));
  return { ...range, excerpt: excerpt.join(' ') };
}

/** An item that marks no quotation is all Quran, but for an opening formula on a line of its own. */
function withQuotationsMarked(text: string): string {
  if (new RegExp(QUOTED).test(text)) return text;
  const [opening = ''] = new RegExp(`^(?:${BASMALA}|${REFUGE})\\s*\n`, 'u').exec(text) ?? [];
  return `${opening}﴿…﴾`;
}

/** An item's tidied text, with the Quran that it types replaced by `passages`, in order. */
export function partsOf(typed: string, passages: string[], mushaf: MushafText): DhikrPart[] {
  if (passages.length === 0) return [{ text: tidyText(typed) }];

  const pieces = withQuotationsMarked(withoutTatweel(typed)).split(new RegExp(`(${QUOTED}|${BASMALA})`, 'u'));
  const quotations = pieces.filter((piece) => piece.startsWith('﴿'));
  if (quotations.length !== passages.length) throw new Error(`${passages.join(' ')}: wrong number of passages`);

  return pieces.flatMap((piece, at): DhikrPart[] => {
    const isQuran = at % 2 === 1;
    if (isQuran) return [rangeOf(passages[quotations.indexOf(piece)] ?? '1:1/1-4', mushaf)];
    return /[ء-ي]/.test(piece) ? [{ text: tidyText(piece) }] : [];
  });
}
