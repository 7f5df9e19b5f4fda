import { foldArabic } from '@/lib/arabic/fold';

const FIRST_LETTER = 'ء'.charCodeAt(0);
// The 42 code points from here on need no escaping in JSON.
const FIRST_CODE = '0'.charCodeAt(0);

/** Folded text with an ASCII character for each Arabic letter, which halves the index. Anything else becomes `~`. */
export function searchableText(text: string): string {
  return foldArabic(text).replace(/[^ ]/g, (letter) => {
    const offset = letter.charCodeAt(0) - FIRST_LETTER;
    return offset < 0 ? '~' : String.fromCharCode(FIRST_CODE + offset);
  });
}
