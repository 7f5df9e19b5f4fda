import fc from 'fast-check';
import { readContent } from '@/lib/content/files';
import { COLLECTIONS } from './collections';
import { hadithReference } from './describe';
import { hadithAt, hadithCatalogue, hasHadith } from './library';
import { markWords } from './matches';
import { parseQuery } from './query';
import { searchHadith } from './search';
import { searchableText } from './searchableText';

async function search(typed, { collections = COLLECTIONS, read = readContent, signal = { aborted: false } } = {}) {
  const reports = [];
  await searchHadith(parseQuery(typed, collections), { read, signal, report: (progress) => reports.push(progress) });
  return reports;
}

describe('in a small library', () => {
  const piece = (book, ...rows) => [{ book, rows: rows.map(searchableText) }];
  const files = {
    hadith_catalogue: { forty: { indexPieces: 2 } },
    hadith_index_forty_1: piece(1, 'النَّصِيحَةُ مِنَ الدِّينِ', 'وَالدِّينُ النَّصِيحَةُ', 'لَا تَغْضَبْ'),
    hadith_index_forty_2: piece(2, 'قَالَ: الدِّينُ، النَّصِيحَةُ'),
  };
  const small = { collections: ['forty'], read: async (file) => files[file] };

  test('whole words come first, then the run inside words, then any order', async () => {
    const reports = await search('الدين النصيحه', small);
    expect(reports.map(({ hits, done }) => [hits.map(({ book, row }) => `${book}.${row}`), done])).toEqual([
      [['2.1'], false],
      [['2.1', '1.2', '1.1'], true],
    ]);
  });

  test('a cancelled search reads no further and reports nothing', async () => {
    const signal = { aborted: false };
    const read = jest.fn(async (file) => {
      signal.aborted = file === 'hadith_index_forty_1';
      return files[file];
    });
    expect(await search('لا تغضب', { ...small, read, signal })).toEqual([]);
    expect(read).not.toHaveBeenCalledWith('hadith_index_forty_2');
  });

  test('Latin letters find nothing, although the index is stored in them', async () => {
    expect(await search(searchableText('النصيحة').replace(/[^A-Z]/g, ''), small)).toEqual([{ hits: [], done: true }]);
  });
});

test.each(['', ' ', 'ب', 'بَ', '؟!'])('«%s» is too short to search', (typed) => {
  expect(parseQuery(typed, COLLECTIONS)).toBeUndefined();
});

if (!hasHadith()) console.warn('This build has no hadith, so the searches of the real collections are skipped.');

(hasHadith() ? describe : describe.skip)('in the real collections', () => {
  const hitsOf = async (typed, options) => (await search(typed, options)).at(-1).hits;
  const referenceOf = async (address) => hadithReference(address.collection, (await hadithAt(address).load()).numbers);
  const referencesOf = async (typed, options) => Promise.all((await hitsOf(typed, options)).map(referenceOf));

  test('there are 36,116 rows, and Bukhari has 97 books', async () => {
    const catalogue = await hadithCatalogue.load();
    const books = Object.values(catalogue).flatMap(({ books }) => books);
    expect(books.reduce((sum, { count }) => sum + count, 0)).toBe(36_116);
    expect(catalogue.bukhari.books).toHaveLength(97);
  });

  test('unvowelled words find a hadith in every collection that has it', async () => {
    expect(await referencesOf('انما الاعمال بالنيات')).toEqual(
      expect.arrayContaining(['صحيح البخاري ١', 'سنن أبي داود ٢٢٠١', 'الأربعون النووية ١']),
    );
  });

  test('a number is looked up in either kind of digit, with or without a collection', async () => {
    expect(await referencesOf('البخاري ٦١١٦')).toEqual(['صحيح البخاري ٦١١٦']);
    expect(await referencesOf('273', { collections: ['bukhari'] })).toEqual(['صحيح البخاري ٢٧٢، ٢٧٣']);
    expect((await referencesOf('مسلم 520 أ'))[0]).toBe('صحيح مسلم ٥٢٠\u00a0أ');
    expect(await referencesOf('999999')).toEqual([]);
  });

  test('results stop at 200', async () => {
    expect(await hitsOf('قال')).toHaveLength(200);
  });

  test('words taken from any hadith find it, and are marked in it', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...COLLECTIONS), fc.nat(), fc.nat(), async (collection, anyBook, anyRow) => {
        const { books } = (await hadithCatalogue.load())[collection];
        const book = anyBook % books.length;
        const address = { collection, book: book + 1, row: (anyRow % books[book].count) + 1 };
        const { text } = await hadithAt(address).load();
        const typed = text.split(' ').slice(-14).join(' ');
        const { words } = parseQuery(typed, COLLECTIONS);
        fc.pre(words !== undefined);
        expect(await hitsOf(typed, { collections: [collection] })).toContainEqual(address);
        expect(markWords(text, words).some(({ matched }) => matched)).toBe(true);
      }),
      { numRuns: 15 },
    ));
});
