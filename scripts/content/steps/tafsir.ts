import { z } from 'zod';
import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { surahs, type Surah } from '@/lib/quran/structure';
import type { Tafsir } from '@/lib/quran/tafsir';
import { readJalalayn, readMuyassar, readTranslation } from '../sources/quran';
import type { Step } from '../step';

// Al-Muyassar's entry is cut short at these ayat, or is the previous ayah's.
const BROKEN_ENTRIES = ['10:1', '11:1', '12:1', '13:1', '14:1', '14:2', '15:1', '27:1', '38:1', '38:2'];

/** Drops digits stuck to a word, as at 9:25 and 60:8. The rest are references. */
const tidy = (text: string) => arabicDigits(text.replace(/(?<=[ء-ي])\d+/g, '').trim());

function entriesOf({ number, firstAyah, ayahCount }: Surah, books: Record<Tafsir['source'], string[]>): Tafsir[] {
  const entries: Tafsir[] = [];
  for (let ayah = 1; ayah <= ayahCount; ayah++) {
    const id = firstAyah + ayah - 1;
    const source = BROKEN_ENTRIES.includes(`${number}:${ayah}`) ? 'jalalayn' : 'muyassar';
    const text = tidy(itemAt(books[source], id));
    const previous = entries.at(-1);
    if (previous?.text === text) previous.last = id;
    else entries.push({ first: id, last: id, source, text });
  }
  return entries;
}

const schema: z.ZodType<Tafsir[]> = z.array(
  z.object({ first: z.int(), last: z.int(), source: z.enum(['muyassar', 'jalalayn']), text: z.string().min(10) }),
);

export default {
  build(output) {
    const books = { muyassar: readMuyassar(), jalalayn: readJalalayn() };
    const translation = readTranslation();
    let covered = 0;

    for (const surah of surahs) {
      const { number, firstAyah, ayahCount } = surah;
      const entries = entriesOf(surah, books);
      covered += entries.reduce((sum, { first, last }) => sum + last - first + 1, 0);
      output.write(`tafsir_${number}`, schema, entries);
      output.write(
        `translation_${number}`,
        z.array(z.string().min(2)).length(ayahCount),
        translation.slice(firstAyah, firstAyah + ayahCount),
      );
    }
    return { counts: { tafsir: covered } };
  },
} satisfies Step;
