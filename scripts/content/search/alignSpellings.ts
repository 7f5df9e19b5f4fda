import { foldArabic } from '@/lib/arabic/fold';
import { wordsOf } from '@/lib/quran/words';

export interface AlignedWord {
  mushaf: string;
  /** Several words where the mushaf joins them, as in «يا أيها». */
  standard: string;
}

const MOST_WORDS_JOINED = 3;

/** How many letters one spelling has that the other lacks, counted both ways. */
function difference(a: string, b: string): number {
  const surplus = new Map<string, number>();
  for (const letter of foldArabic(a)) surplus.set(letter, (surplus.get(letter) ?? 0) + 1);
  for (const letter of foldArabic(b)) surplus.set(letter, (surplus.get(letter) ?? 0) - 1);
  return [...surplus.values()].reduce((sum, count) => sum + Math.abs(count), 0);
}

/** Pairs each of an ayah's mushaf words with its standard spelling. */
export function alignSpellings(mushafAyah: string, standardAyah: string): AlignedWord[] {
  const mushafWords = wordsOf(mushafAyah);
  const unpaired: string[] = standardAyah.match(/[ء-ي]+/g) ?? [];

  const aligned = mushafWords.map((mushaf, at) => {
    const spare = unpaired.length - (mushafWords.length - at);
    const distance = (count: number) => difference(mushaf, unpaired.slice(0, count).join(''));
    let taken = 1;
    for (let count = 2; count <= Math.min(MOST_WORDS_JOINED, spare + 1); count++) {
      if (distance(count) < distance(taken)) taken = count;
    }
    return { mushaf, standard: unpaired.splice(0, taken).join(' ') };
  });

  if (unpaired.length > 0 || aligned.some(({ standard }) => standard === '')) {
    throw new Error(`The two spellings do not line up: ${standardAyah}`);
  }
  return aligned;
}
