import { z } from 'zod';
import { itemAt } from '@/lib/content/itemAt';
import { refOf, surahs, type AyahId } from '@/lib/quran/structure';
import type { Phrase } from '@/lib/wordByWord/phrases';
import { alignSpellings } from '../search/alignSpellings';
import { readPrintedAyat } from '../sources/printedWords';
import { readJalalayn, readMushafText, readStandardText } from '../sources/quran';
import type { Step } from '../step';
import { meaningsIn, type Meaning } from '../wordByWord/meanings';

const phraseSchema = z.object({
  first: z.int().min(0),
  glosses: z.array(z.string().min(1)).min(1),
  meaning: z.string().min(1).optional(),
});

// Here al-Jalalayn tells unsound tales about prophets, which would pass for the words' plain meaning.
const WITHHELD = ['7:190', '12:24', '22:52', '33:37', '38:22', '38:23', '38:24', '38:34'];

/** Parts an ayah's words wherever a meaning begins or ends. */
function phrasesOf(glosses: string[], meanings: Meaning[]): Phrase[] {
  const edges = [...new Set([0, ...meanings.flatMap(({ first, end }) => [first, end]), glosses.length])];
  return edges.slice(0, -1).map((first, at) => ({
    first,
    glosses: glosses.slice(first, edges[at + 1]),
    meaning: meanings.find((meaning) => meaning.first === first)?.text,
  }));
}

export default {
  build(output) {
    const mushaf = readMushafText();
    const standard = readStandardText();
    const jalalayn = readJalalayn();
    const printed = readPrintedAyat();

    function phrasesOfAyah(id: AyahId): Phrase[] {
      const words = alignSpellings(itemAt(mushaf, id), itemAt(standard, id)).map((word) => word.standard);
      const glosses = itemAt(printed, id).words.map(({ gloss }) => gloss);
      const { surah, ayah } = refOf(id);
      const meanings = WITHHELD.includes(`${surah}:${ayah}`) ? [] : meaningsIn(itemAt(jalalayn, id), words);
      return phrasesOf(glosses, meanings);
    }

    for (const { number, firstAyah, ayahCount } of surahs) {
      const ayat = Array.from({ length: ayahCount }, (_, at) => phrasesOfAyah(firstAyah + at));
      output.write(`phrases_${number}`, z.array(z.array(phraseSchema).min(1)), ayat);
    }
    return {};
  },
} satisfies Step;
