import { z } from 'zod';
import { AYAH_COUNT, firstAyahOfPage, PAGE_COUNT, pageStarts } from '@/lib/quran/structure';
import type { PrintedLine, PrintedLines } from '@/lib/quran/typeset/printedPage';
import { readPrintedAyat, type PrintedAyah } from '../sources/printedWords';
import { readPrintedPages } from '../sources/quran';
import type { Step } from '../step';

const LINE_TYPES: Record<string, PrintedLine> = { start_sura: 'heading', besmellah: 'basmala' };

function wordsOnLine(ayat: PrintedAyah[], line: number): number {
  const count = ayat.flatMap(({ words }) => words).filter((word) => word.line === line).length;
  const defersNumber = ayat.some(({ words, numberLine }) => words.at(-1)?.line === line && numberLine !== line);
  return defersNumber ? -count : count;
}

const lineSchema = z.union([z.enum(['heading', 'basmala']), z.int().refine((count) => count !== 0)]);

const schema: z.ZodType<PrintedLines> = z
  .array(z.object({ firstWord: z.int().min(0), lines: z.array(lineSchema).min(8).max(15) }))
  .length(PAGE_COUNT);

export default {
  build(output) {
    const pages = readPrintedPages();
    const printedAyat = readPrintedAyat(pages);
    let wordsSoFar = 0;

    const print = pages.map(({ page, ayahs: lines }) => {
      const ayat = printedAyat.slice(firstAyahOfPage(page), pageStarts[page] ?? AYAH_COUNT);
      const firstWord = wordsSoFar;
      wordsSoFar += ayat.flatMap(({ words }) => words).length;
      return {
        firstWord,
        lines: lines.map(({ metaData }, at) => LINE_TYPES[metaData.lineType ?? ''] ?? wordsOnLine(ayat, at + 1)),
      };
    });

    output.write('quran_print', schema, print);
    return {};
  },
} satisfies Step;
