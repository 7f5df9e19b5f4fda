import { foldArabic } from '@/lib/arabic/fold';
import { wordsOf } from '@/lib/quran/words';
import { skeletonOf } from '@/lib/search/skeleton';

export interface AlignedWord {
  mushaf: string;
  /** Several words where the mushaf joins them, as in «يا أيها». */
  standard: string;
}

/** Pairs each of an ayah's mushaf words with the fewest standard words that have its consonants. */
export function alignSpellings(mushafAyah: string, standardAyah: string): AlignedWord[] {
  const unpaired: string[] = standardAyah.match(/[ء-ي]+/g) ?? [];
  const notLinedUp = () => new Error(`The two spellings do not line up: ${standardAyah}`);

  const aligned = wordsOf(mushafAyah).map((mushaf) => {
    const wanted = skeletonOf(foldArabic(mushaf));
    // The vocative never stands alone in the mushaf, and has no consonant to tell it by.
    const counts = /^و?يا$/.test(unpaired[0] ?? '') ? [2, 3] : [1, 2];
    const count = counts.find((taken) => skeletonOf(foldArabic(unpaired.slice(0, taken).join(''))) === wanted);
    if (count === undefined || count > unpaired.length) throw notLinedUp();
    return { mushaf, standard: unpaired.splice(0, count).join(' ') };
  });

  if (unpaired.length > 0) throw notLinedUp();
  return aligned;
}
