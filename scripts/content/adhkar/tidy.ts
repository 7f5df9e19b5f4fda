// The package's terms allow no change of wording, so only spacing, stretching and brackets are touched.

const tidySpacing = (text: string) =>
  text
    // A vowel mark after a space has no letter under it.
    .replace(/\s[\s\p{M}]*/gu, ' ')
    .replace(/,/g, '،')
    .replace(/ (?=[،؛:.؟!»\]])|(?<=[«[]) /g, '')
    .replace(/([،؛:.»\]])(?=[ء-ي«[])/g, '$1 ')
    .replace(/(?<=(?:^| )وَ?) /g, '')
    .replace(/(?<=أَعوذُ)(?=بِكَ)/g, ' ')
    .trim();

/** The package quotes with doubled or single brackets, often unclosed. Short asides keep theirs. */
const tidyBrackets = (text: string) =>
  text
    .replace(/^\[ (.*) \]$/, '$1')
    .replace(/(?<=[^(\s]\s)\(((?:[^()\s]+ ){0,3}[^()\s]+)\)/g, '<$1>')
    .replace(/\(\(([^()]+)\)\)/g, '«$1»')
    .replace(/[()]/g, ' ')
    .replace(/</g, '(')
    .replace(/>/g, ')');

export const withoutTatweel = (text: string) => text.replace(/ـ/g, '');

/** Also drops the punctuation left at the start of a text that was cut from a longer one. */
export function tidyText(text: string): string {
  return tidySpacing(tidyBrackets(withoutTatweel(text)))
    .replace(/^[،.\- ]+/, '')
    .replace(/^«([^«»]+)»(\.?)$/, '$1$2');
}

export function tidyTitle(title: string): string {
  const letters = withoutTatweel(title.normalize('NFKC')).replace(/\p{M}/gu, '');
  // One title has the ligature of «تر» in place of the near-identical one of «نز».
  return tidySpacing(letters).replace('مترلا', 'منزلا');
}
