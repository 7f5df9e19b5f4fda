import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { refOf, surahOf, type AyahId } from './structure';
import { QUARTER_SIGN, type MushafText } from './words';

// The Quran font draws these three code points as open tanween. Other fonts draw different vowels for them.
const OPEN_TANWEEN: Record<string, string> = { '\u0657': '\u064b', '\u065e': '\u064c', '\u0656': '\u064d' };

/** Mushaf text that reads correctly in any font. */
export const portableText = (mushafText: string): string =>
  mushafText.replace(/[\u0656\u0657\u065e]/g, (mark) => OPEN_TANWEEN[mark] ?? mark);

/** «البقرة: ٢٥٥», or «البقرة: ١–٥» for a range within one surah. */
export function citation(first: AyahId, last: AyahId = first): string {
  const numbers = [...new Set([first, last])].map((id) => arabicDigits(refOf(id).ayah));
  return `${surahOf(first).name}: ${numbers.join('–')}`;
}

/** Ayat of one surah, as they are copied and shared. */
export function quotation(text: MushafText, first: AyahId, last: AyahId = first): string {
  const ayat = Array.from({ length: last - first + 1 }, (_, offset) => {
    const ayah = portableText(itemAt(text, first + offset).replace(QUARTER_SIGN, ''));
    return first === last ? ayah : `${ayah} (${arabicDigits(refOf(first + offset).ayah)})`;
  });
  return `﴿${ayat.join(' ')}﴾ [${citation(first, last)}]`;
}
