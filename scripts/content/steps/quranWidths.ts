import { z } from 'zod';
import { AYAH_COUNT } from '@/lib/quran/structure';
import { UNITS_PER_EM, type Measurements } from '@/lib/quran/typeset/mushaf';
import { drawnWordsOf } from '@/lib/quran/words';
import { quranShaper, type Shaper } from '../shaper';
import { readMushafText } from '../sources/quran';
import type { Step } from '../step';

// What the page margin can take at the largest font, in em. The dozen words whose marks reach further get more room.
const HARMLESS_OVERHANG = 0.35;

const units = (em: number) => Math.ceil(em * UNITS_PER_EM);

function pieceWidth(shape: Shaper, piece: string): number {
  const runs = piece
    .split(/([٠-٩]+)/)
    .filter(Boolean)
    .map(shape);
  if (runs.some(({ missingGlyphs }) => missingGlyphs > 0)) throw new Error(`The Quran font cannot draw ${piece}`);
  const overhang = Math.max(...runs.flatMap(({ overhangLeft, overhangRight }) => [overhangLeft, overhangRight]));
  return runs.reduce((sum, { width }) => sum + width, 2 * Math.max(0, overhang - HARMLESS_OVERHANG));
}

const positive = z.int().positive();

const schema: z.ZodType<Measurements> = z.object({
  wordStarts: z.array(z.int().min(0)).length(AYAH_COUNT + 1),
  widths: z.array(positive),
  space: positive,
  ornament: positive,
});

export default {
  async build(output) {
    const shape = await quranShaper();
    const text = readMushafText();
    const wordStarts = [0];
    const widths: number[] = [];
    for (let id = 0; id < text.length; id++) {
      wordStarts.push(widths.push(...drawnWordsOf(text, id).map((piece) => units(pieceWidth(shape, piece)))));
    }
    output.write('quran_widths', schema, {
      wordStarts,
      widths,
      space: units(shape(' ').width),
      ornament: units(shape('١').width),
    });
    return {};
  },
} satisfies Step;
