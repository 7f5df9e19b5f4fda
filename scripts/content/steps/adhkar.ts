import { z } from 'zod';
import { chaptersOf, HIGHEST_TARGET, type Chapter } from '@/lib/adhkar/chapters';
import { itemAt } from '@/lib/content/itemAt';
import { countersOf } from '../adhkar/counters';
import { numbersIn, readTable } from '../adhkar/table';
import { ADHKAR_FOLDER, readHisn, type HisnChapter } from '../sources/adhkar';
import type { Step } from '../step';

const words = z.string().regex(/[ء-ي]/);
const untypedText = words.regex(/^[^﴿﴾ـ*\w]+$/);
const partSchema = z.union([
  z.object({ text: untypedText }),
  z.object({ first: z.int(), last: z.int(), excerpt: words.optional() }),
]);
const dhikrSchema = z.object({
  parts: z.array(partSchema).min(1),
  target: z.int().min(1).max(HIGHEST_TARGET),
  source: words,
  folded: words,
});
const chapterSchema = z.object({ number: z.int(), title: untypedText, adhkar: z.array(dhikrSchema).min(1) });
const occasionsSchema = z.array(z.object({ title: words, chapters: z.array(chapterSchema) }));

function expectEachOnce(what: string, numbers: number[], count: number) {
  if (numbers.length !== count || new Set(numbers).size !== count) throw new Error(`${what}: each needs one place`);
}

/** The table's rows give the order. */
function buildChapter(number: number, { title, items }: HisnChapter, table: string[][]): Chapter {
  const rows = table.flatMap(([id = '', targets = '', sources = '']) => {
    const [chapter, item = NaN] = id.split(':').map(Number);
    return chapter === number ? [{ item, targets, sources }] : [];
  });
  const listed = rows.map(({ item }) => item);
  expectEachOnce(`Items of adhkar chapter ${number}`, listed, items.length);
  const adhkar = rows.flatMap(({ item, targets, sources }) => countersOf(itemAt(items, item - 1), targets, sources));
  return { number, title, adhkar };
}

export default {
  inputs: [ADHKAR_FOLDER],
  build(output) {
    const hisn = readHisn();
    const table = readTable('items');
    const occasions = readTable('occasions').map(([title = '', ranges = '']) => ({
      title,
      chapters: ranges
        .split(' ')
        .flatMap(numbersIn)
        .map((number) => buildChapter(number, itemAt(hisn, number - 1), table)),
    }));
    const placed = chaptersOf(occasions).map(({ number }) => number);
    expectEachOnce('Adhkar chapters', placed, hisn.length);

    output.write('adhkar', occasionsSchema, occasions);
    return { counts: { adhkar: table.length } };
  },
} satisfies Step;
