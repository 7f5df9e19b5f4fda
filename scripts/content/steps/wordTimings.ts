import { z } from 'zod';
import { itemAt } from '@/lib/content/itemAt';
import { AYAH_COUNT, idOf } from '@/lib/quran/structure';
import { wordsOf } from '@/lib/quran/words';
import { TIMED_FOLDERS, timingsFileOf } from '@/lib/wordByWord/timedRecordings';
import { pinnedDownload } from '../sources/downloads';
import { readMushafText } from '../sources/quran';
import type { Step } from '../step';
import { wordStarts } from '../wordByWord/timings';

const sourceSchema = z.array(
  z.object({ surah: z.int(), ayah: z.int(), segments: z.array(z.tuple([z.int(), z.int(), z.int(), z.int()])) }),
);
const timingsSchema = z.array(z.array(z.int().min(0)).min(1).nullable()).length(AYAH_COUNT);

export default {
  async build(output) {
    const { files, missing } = await pinnedDownload('wordTimings');
    if (!files) return { missing: `No word timings, so the word highlight is approximate: ${missing}` };

    const text = readMushafText();
    for (const folder of TIMED_FOLDERS) {
      const source = sourceSchema.parse(JSON.parse(String(files.get(`assets/quran-align-data/${folder}.json`))));
      const timings: (number[] | null)[] = [];
      for (const { surah, ayah, segments } of source) {
        const id = idOf({ surah, ayah });
        timings[id] = wordStarts(`${surah}:${ayah}`, segments, wordsOf(itemAt(text, id)).length);
      }
      output.write(timingsFileOf(folder), timingsSchema, timings);
    }
    return {};
  },
} satisfies Step;
