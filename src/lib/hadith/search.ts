import { hadithFiles, type Catalogue, type HadithAddress, type IndexPiece, type NumberTable } from './collections';
import type { HadithQuery } from './query';
import { searchableText } from './searchableText';

export const MAX_HITS = 200;

export interface SearchProgress {
  hits: HadithAddress[];
  done: boolean;
}

interface SearchJob {
  read: <T>(file: string) => Promise<T>;
  /** Called whenever there is more to show, and never once `signal` has aborted. Earlier hits keep their places. */
  report: (progress: SearchProgress) => void;
  signal: { readonly aborted: boolean };
}

async function lookUp(number: number, { collections }: HadithQuery, { read }: SearchJob): Promise<HadithAddress[]> {
  const table = await read<NumberTable>(hadithFiles.numbers);
  const hits: HadithAddress[] = [];
  for (const collection of collections) {
    table[collection].forEach((rows, book) =>
      rows.forEach((numbers, row) => {
        if (numbers.includes(number)) hits.push({ collection, book: book + 1, row: row + 1 });
      }),
    );
  }
  return hits;
}

/** The typed words as they stand come first, then the same run inside longer words, then the words in any order. */
async function scan(words: string[], { collections }: HadithQuery, job: SearchJob): Promise<HadithAddress[]> {
  const phrase = searchableText(words.join(' '));
  // The longest word is likely the rarest, and so rules a row out soonest.
  const needles = phrase.split(' ').sort((a, b) => b.length - a.length);
  const exact: HadithAddress[] = [];
  const inside: HadithAddress[] = [];
  const scattered: HadithAddress[] = [];

  function rankOf(text: string) {
    for (const needle of needles) if (!text.includes(needle)) return undefined;
    if (!text.includes(phrase)) return scattered;
    return ` ${text} `.includes(` ${phrase} `) ? exact : inside;
  }

  const catalogue = await job.read<Catalogue>(hadithFiles.catalogue);
  for (const collection of collections) {
    for (let piece = 1; piece <= catalogue[collection].indexPieces; piece++) {
      // Each read gives the thread back, and only one piece is held at a time.
      const books = await job.read<IndexPiece>(hadithFiles.index(collection, piece));
      if (job.signal.aborted) return [];

      const shown = exact.length;
      for (const { book, rows } of books) {
        rows.forEach((text, row) => rankOf(text)?.push({ collection, book, row: row + 1 }));
      }
      if (exact.length >= MAX_HITS) return exact;
      if (exact.length > shown) job.report({ hits: [...exact], done: false });
    }
  }
  return exact.concat(inside, scattered);
}

export async function searchHadith(query: HadithQuery, job: SearchJob): Promise<void> {
  const hits = await ('number' in query ? lookUp(query.number, query, job) : scan(query.words, query, job));
  if (!job.signal.aborted) job.report({ hits: hits.slice(0, MAX_HITS), done: true });
}
