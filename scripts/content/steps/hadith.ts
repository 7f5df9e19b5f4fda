import { z } from 'zod';
import { byCollection, COLLECTIONS, hadithFiles, type Collection, type IndexPiece } from '@/lib/hadith/collections';
import { searchableText } from '@/lib/hadith/searchableText';
import { readHadith, type HadithBook } from '../sources/hadith';
import type { Output, Step } from '../step';

// Small enough that reading and scanning one piece never holds a phone's thread for long.
const INDEX_PIECE_BYTES = 400_000;

const arabic = z.string().regex(/^[^A-Za-z0-9]*[ء-ي][^A-Za-z0-9]*$/);
const bookSchema = z
  .array(
    z.object({
      numbers: z.array(z.string().regex(/^(intro)?\d+[a-z]{0,2}$/)),
      text: z.string().regex(/[ء-ي]/),
      grades: z.array(z.object({ verdict: arabic, by: arabic })).optional(),
    }),
  )
  .min(1);
const pieceSchema = z.array(z.object({ book: z.int().min(1), rows: z.array(z.string().min(1)) })).min(1);
const catalogueSchema = z.record(
  z.enum(COLLECTIONS),
  z.object({ books: z.array(z.object({ title: arabic, count: z.int() })).min(1), indexPieces: z.int().min(1) }),
);
const numbersSchema = z.record(z.enum(COLLECTIONS), z.array(z.array(z.array(z.int().min(1)))));

function indexPieces(books: HadithBook[]): IndexPiece[] {
  const pieces: IndexPiece[] = [];
  let room = 0;
  books.forEach((book, at) => {
    const rows = book.rows.map(({ text }) => searchableText(text));
    const bytes = rows.join('').length;
    if (bytes > room) {
      pieces.push([]);
      room = INDEX_PIECE_BYTES;
    }
    pieces.at(-1)?.push({ book: at + 1, rows });
    room -= bytes;
  });
  return pieces;
}

function writeCollection(output: Output, collection: Collection, books: HadithBook[]) {
  books.forEach(({ rows }, at) => output.write(hadithFiles.book(collection, at + 1), bookSchema, rows));
  const pieces = indexPieces(books);
  pieces.forEach((piece, at) => output.write(hadithFiles.index(collection, at + 1), pieceSchema, piece));
  return { books: books.map(({ title, rows }) => ({ title, count: rows.length })), indexPieces: pieces.length };
}

const wholeNumbers = ({ rows }: HadithBook) =>
  rows.map(({ numbers }) => numbers.map((number) => parseInt(number, 10)).filter(Number.isInteger));

export default {
  async build(output) {
    const { library, missing } = await readHadith();
    if (!library) return { counts: { hadith: 0 }, missing: `This build has no hadith: ${missing}.` };

    const catalogue = byCollection((collection) => writeCollection(output, collection, library[collection]));
    const numbers = byCollection((collection) => library[collection].map(wholeNumbers));
    output.write(hadithFiles.catalogue, catalogueSchema, catalogue);
    output.write(hadithFiles.numbers, numbersSchema, numbers);
    return { counts: { hadith: Object.values(numbers).flat(2).length } };
  },
} satisfies Step;
