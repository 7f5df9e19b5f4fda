import { createHafs, type Surah } from 'quran-meta';
import { z } from 'zod';
import type { Step } from '../step';

// The source's spellings that differ from the usual ones.
const NAME_CORRECTIONS: Record<number, string> = { 34: 'سبأ', 42: 'الشورى', 78: 'النبأ' };
// The printed text puts its quarter sign one ayah before the source does.
const QUARTER_CORRECTIONS: Record<string, number> = { '15:50': -1 };

const ayahIds = (count: number) => z.array(z.int().min(0).max(6235)).length(count);

const indexSchema = z.object({
  surahs: z
    .array(z.object({ name: z.string().regex(/^[ء-ي ]+$/), ayahCount: z.int().min(3), meccan: z.boolean() }))
    .length(114),
  pageStarts: ayahIds(604),
  quarterStarts: ayahIds(240),
});

export default {
  build(output) {
    const hafs = createHafs();
    const ayat = Array.from({ length: hafs.meta.numAyahs }, (_, id) => ({
      id,
      ...hafs.getAyahMeta(id + 1),
    }));

    const index = indexSchema.parse({
      surahs: Array.from({ length: hafs.meta.numSurahs }, (_, at) => {
        const { name, ayahCount, isMeccan } = hafs.getSurahMeta((at + 1) as Surah);
        return { name: NAME_CORRECTIONS[at + 1] ?? name.replace(/\p{M}/gu, ''), ayahCount, meccan: isMeccan };
      }),
      pageStarts: ayat.filter((ayah) => ayah.isStartOfPage).map(({ id }) => id),
      quarterStarts: ayat
        .filter((ayah) => ayah.isStartOfQuarter)
        .map(({ id, surah, ayah }) => id + (QUARTER_CORRECTIONS[`${surah}:${ayah}`] ?? 0)),
    });

    output.writeFile('quran_index.json', JSON.stringify(index));
    return {};
  },
} satisfies Step;
