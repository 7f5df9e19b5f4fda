import { idOf, refOf } from '@/lib/quran/structure';
import { readQuery } from '@/lib/search/query';
import { search } from '@/lib/search/search';
import { openIndex } from '@/lib/search/searchIndex';
import { readBuilt } from '../scripts/content/output';
import { readMushafText, readStandardText } from '../scripts/content/sources/quran';

const index = openIndex(readBuilt('quran_search'));

export const mushaf = readMushafText();
/** Each ayah's words in the standard spelling, straight from the source. */
export const standardWords = readStandardText().map((ayah) => ayah.match(/[ء-ي]+/g));

export const find = (typed) => search(index, readQuery(typed));

export function at(reference) {
  const [surah, ayah] = reference.split(':').map(Number);
  return idOf({ surah, ayah });
}

export const referenceOf = (id) => `${refOf(id).surah}:${refOf(id).ayah}`;

/** The references found, under their rank. The ranks come in the order in which they were found. */
export function ranked(typed) {
  const { ayat, hit } = find(typed);
  const ranks = {};
  for (const id of ayat) (ranks[hit(id).rank] ??= []).push(referenceOf(id));
  return ranks;
}
