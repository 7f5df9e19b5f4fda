import { z } from 'zod';
import { itemAt } from '@/lib/content/itemAt';
import { AYAH_COUNT } from '@/lib/quran/structure';
import { alignSpellings } from '../search/alignSpellings';
import { buildSearchData } from '../search/searchData';
import { readMushafText, readStandardText } from '../sources/quran';
import type { Step } from '../step';

const offsets = z.array(z.int().min(0));
const ayahStarts = offsets.length(AYAH_COUNT + 1);
// The app keeps terms in 16-bit arrays.
const terms = z.array(z.int().min(0).max(0xffff));

const searchSchema = z.object({
  spellings: z.array(z.array(z.string().regex(/^([ء-ي]+ )+$/)).min(1)),
  text: terms,
  ayahStarts,
  trie: z.object({ branches: offsets, firstChild: offsets, firstValue: offsets, values: terms }),
  skeleton: z.object({ text: z.string(), ayahStarts }),
});

export default {
  build(output) {
    const standard = readStandardText();
    const ayat = readMushafText().map((mushaf, id) => alignSpellings(mushaf, itemAt(standard, id)));
    output.write('quran_search', searchSchema, buildSearchData(ayat));
    return {};
  },
} satisfies Step;
