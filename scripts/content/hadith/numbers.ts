import { INTRODUCTION_PREFIX } from '@/lib/hadith/describe';
import { range } from '@/lib/quiz/lists';

/** The standard numbers in a row's `reference`, with lists (`884b, c`) and ranges (`5709-5712`, `546b-d`) spelt out. */
export function standardNumbers(reference: string): string[] {
  const [standard = ''] = reference.toLowerCase().split(/ in-book|, 40 hadith/);
  const [list] = /\d.*/.exec(standard) ?? [];
  if (!list) return [];
  if (standard.includes('introduction')) return [INTRODUCTION_PREFIX + list];

  let number = '';
  return list
    .replaceAll(' ', '')
    .split(/[,/]/)
    .flatMap((item) => {
      const parts = /^(\d*)([a-z]{0,2})(?:-(\d+)|-([a-z]))?$/.exec(item);
      if (!parts) throw new Error(`Unknown hadith number: ${reference}`);
      const [, digits, letter = '', lastNumber, lastLetter] = parts;
      number = digits || number;
      if (lastNumber) return range(Number(number), Number(lastNumber)).map(String);
      if (!lastLetter) return [number + letter];
      return range(letter.charCodeAt(0), lastLetter.charCodeAt(0)).map((code) => number + String.fromCharCode(code));
    });
}
