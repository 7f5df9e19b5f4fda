import { z } from 'zod';
import { AYAH_COUNT } from '@/lib/quran/structure';
import { readMushafText, readQuranFont } from '../sources/quran';
import type { Step } from '../step';

export default {
  build(output) {
    const text = readMushafText();
    output.write('quran_text', z.array(z.string().min(2)).length(AYAH_COUNT), text);
    output.writeFile('quran_font.ttf', readQuranFont());
    return { counts: { ayat: text.length } };
  },
} satisfies Step;
