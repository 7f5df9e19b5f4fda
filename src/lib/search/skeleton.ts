import { AYAH_COUNT } from '@/lib/quran/structure';

/** The Quran without anything that its two spellings, or a forgiven slip, can change. */
export interface Skeleton {
  text: string;
  /** Where each ayah starts in it, and lastly its length. */
  ayahStarts: number[];
}

/** Holds 1 for each ayah in which a match could start. */
export type Scope = Uint8Array;

/** Anything shorter is nearly everywhere. */
const FEWEST_TELLING_LETTERS = 3;
const EVERYWHERE: Scope = new Uint8Array(AYAH_COUNT).fill(1);

/** The mushaf leaves out a ن in أَلَّوِ and نُـۨجِي, and has ص for س in بَصۜۡطَة, so those go too. */
export const skeletonOf = (folded: string): string =>
  folded
    .replace(/[اويءن ]/g, '')
    .replace(/ت/g, 'ه')
    .replace(/ص/g, 'س')
    .replace(/ل+/g, 'ل');

export function buildSkeleton(foldedAyat: readonly string[]): Skeleton {
  const ayahStarts = [0];
  let text = '';
  for (const ayah of foldedAyat) {
    const last = text.slice(-1);
    text += skeletonOf(last + ayah).slice(last.length);
    ayahStarts.push(text.length);
  }
  return { text, ayahStarts };
}

/** Rules out most of the Quran with one native scan. Undefined means that the words match nowhere, however loosely. */
export function scopeOf({ text, ayahStarts }: Skeleton, folded: string): Scope | undefined {
  const wanted = skeletonOf(folded);
  if (wanted.length < FEWEST_TELLING_LETTERS) return EVERYWHERE;

  let scope: Scope | undefined;
  let ayah = 0;
  for (let at = text.indexOf(wanted); at >= 0; at = text.indexOf(wanted, ayahStarts[ayah + 1])) {
    while ((ayahStarts[ayah + 1] ?? Infinity) <= at) ayah++;
    // A word at the edge of an ayah may have left no letter of its own, so the neighbours count too.
    (scope ??= new Uint8Array(AYAH_COUNT)).fill(1, Math.max(0, ayah - 1), ayah + 2);
  }
  return scope;
}
