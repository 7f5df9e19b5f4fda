import { citation, portableText, quotation } from '@/lib/quran/quotation';
import type { MushafText } from '@/lib/quran/words';
import { isQuran, type DhikrPart, type QuranRange } from './chapters';

const PREVIEW_WORDS = 12;

// An excerpt of the first ayah is the basmala above a surah, which is not cited.
const isOpening = ({ first, excerpt }: QuranRange) => first === 0 && excerpt !== undefined;

/** Where the Quran in `parts` is from. */
export const citationsOf = (parts: readonly DhikrPart[]): string[] =>
  parts.flatMap((part) => (isQuran(part) && !isOpening(part) ? [citation(part.first, part.last)] : []));

/** `parts` as they are copied and shared. `mushaf` is needed only if they hold whole ayat. */
export function plainText(parts: readonly DhikrPart[], mushaf: MushafText): string {
  const lines = parts.map((part) => {
    if (!isQuran(part)) return part.text;
    if (part.excerpt === undefined) return quotation(mushaf, part.first, part.last);
    const words = portableText(part.excerpt);
    return isOpening(part) ? words : `﴿${words}﴾ [${citation(part.first, part.last)}]`;
  });
  return lines.join('\n');
}

/** The first words, with the Quran named rather than quoted. */
export function previewOf(parts: readonly DhikrPart[]): string {
  const words = parts
    .flatMap((part) => (isQuran(part) ? citationsOf([part]).map((name) => `[${name}]`) : part.text))
    .join(' ')
    .split(' ');
  const opening = words.slice(0, PREVIEW_WORDS).join(' ');
  return words.length > PREVIEW_WORDS ? opening.replace(/[،.]?$/, '…') : opening;
}
