import type { DhikrPart } from '@/lib/adhkar/chapters';
import { foldArabic } from '@/lib/arabic/fold';
import { BOOKS, type Source } from '@/lib/learn/articles';
import { COLLECTIONS, needsGrade } from '@/lib/hadith/collections';
import { idOf } from '@/lib/quran/structure';
import { isSound } from '../hadith/grades';
import type { HisnChapter } from '../sources/adhkar';
import type { HadithLibrary } from '../sources/hadith';

/** What references point into. Without `hadith`, a hadith's reference is checked for its form alone. */
export interface CitedTexts {
  standardQuran: string[];
  hisn: HisnChapter[];
  hadith?: HadithLibrary;
}

// Each function here throws unless its reference exists and its text has the key.

function hasKey(text: string, key: string): boolean {
  return foldArabic(text).includes(foldArabic(key));
}

function requireKey(key: string) {
  if (!foldArabic(key)) throw new Error('the reference has no key');
}

export function citeAyah(reference: string, key: string, { standardQuran }: CitedTexts) {
  requireKey(key);
  const [, surah, from, to = from] = /^(\d+):(\d+)(?:-(\d+))?$/.exec(reference) ?? [];
  if (!surah) throw new Error(`${reference} is not an ayah's reference`);
  const first = idOf({ surah: Number(surah), ayah: Number(from) });
  const last = idOf({ surah: Number(surah), ayah: Number(to) });
  if (!hasKey(standardQuran.slice(first, last + 1).join(' '), key)) throw new Error(`${reference} lacks its key`);
  return { kind: 'ayah', first, last } as const;
}

function citeHadith(reference: string, key: string, { hadith }: CitedTexts): Source {
  requireKey(key);
  const [, name, number] = /^([a-z]+) (\d+[a-z]{0,2})$/.exec(reference) ?? [];
  const collection = COLLECTIONS.find((known) => known === name);
  if (!collection || !number) throw new Error(`${reference} is not a hadith's reference`);
  if (!hadith) return { kind: 'hadith', collection, number };

  const numbered = hadith[collection].flatMap(({ rows }, book) =>
    rows.flatMap((row, at) => (row.numbers.includes(number) ? [{ ...row, book: book + 1, row: at + 1 }] : [])),
  );
  if (numbered.length === 0) throw new Error(`there is no hadith ${reference}`);
  const cited = numbered.find(({ text }) => hasKey(text, key));
  if (!cited) throw new Error(`${reference} lacks its key`);
  if (needsGrade(collection) && !isSound(cited.grades)) throw new Error(`${reference} is not graded sahih or hasan`);
  return { kind: 'hadith', collection, number, address: { collection, book: cited.book, row: cited.row } };
}

export function citeDhikr(reference: string, key: string, { hisn }: CitedTexts): DhikrPart[] {
  requireKey(key);
  const [, chapter, item] = /^(\d+):(\d+)$/.exec(reference) ?? [];
  const dhikr = hisn[Number(chapter) - 1]?.items[Number(item) - 1];
  if (!dhikr) throw new Error(`there is no dhikr ${reference}`);
  if (!hasKey(dhikr.typed, key)) throw new Error(`${reference} lacks its key`);
  return dhikr.parts;
}

export function citeSource(kind: string, reference: string, key: string, texts: CitedTexts): Source {
  if (kind === 'ayah') return citeAyah(reference, key, texts);
  if (kind === 'hadith') return citeHadith(reference, key, texts);
  const book = kind === 'book' ? BOOKS.find((known) => known === reference) : undefined;
  if (!book) throw new Error(`${kind} ${reference} is not a known source`);
  return { kind: 'book', book };
}
