import { basename, dirname } from 'node:path';
import { z } from 'zod';
import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { byCollection, type Collection, type Hadith } from '@/lib/hadith/collections';
import { gradesOf } from '../hadith/grades';
import { standardNumbers } from '../hadith/numbers';
import { pinnedDownload } from './downloads';

export interface HadithBook {
  title: string;
  rows: Hadith[];
}

export type HadithLibrary = Record<Collection, HadithBook[]>;

type Reading = { library: HadithLibrary; missing?: never } | { library?: never; missing: string };

const rowsSchema = z.array(
  z.object({ book: z.string(), reference: z.string(), grade: z.string(), arabic: z.string() }),
);

/** Drops what the source's typesetting left behind. The wording is untouched. */
function tidy(text: string): string {
  return arabicDigits(text)
    .replace(/[\ufffc$\\_*a-z]/g, '')
    .replaceAll(',', '،')
    .replaceAll('?', '؟')
    .replace(/ +(?=[ .،:؛؟!])/g, '')
    .trim();
}

function bookOf(bytes: Buffer): HadithBook {
  const rows = rowsSchema.parse(JSON.parse(bytes.toString().replace(/^\ufeff/, '')));
  return {
    title: itemAt(rows, 0)
      .book.replace(/[^ء-غف-ي ]/g, '')
      .trim(),
    rows: rows.map(({ reference, arabic, grade }) => ({
      numbers: standardNumbers(reference),
      text: tidy(arabic),
      grades: gradesOf(grade),
    })),
  };
}

/** Introductions have no number in their file name, and come first. */
const bookOrder = (path: string) => parseInt(basename(path), 10) || 0;

async function read(): Promise<Reading> {
  const { files, missing } = await pinnedDownload('hadith');
  if (!files) return { missing };
  const booksOf = (collection: Collection) =>
    [...files]
      .filter(([path]) => basename(dirname(path)) === collection)
      .sort(([a], [b]) => bookOrder(a) - bookOrder(b))
      .map(([, bytes]) => bookOf(bytes));
  return { library: byCollection(booksOf) };
}

let reading: Promise<Reading> | undefined;

/** Every collection's books in order, read once a build, or why they cannot be had. */
export const readHadith = (): Promise<Reading> => (reading ??= read());
