import { readContent } from '@/lib/content/files';
import { articleText } from './describe';
import { sectionGroups } from './library';

const articlesOf = (groups) => groups.flatMap(({ articles }) => articles);
const wordCount = (articles) =>
  articles.flatMap(({ blocks }) => blocks.flatMap(({ text }) => text?.split(' ') ?? [])).length;

test('each of the 99 Names has its meaning', async () => {
  const names = articlesOf(await sectionGroups('names').load());
  expect(new Set(names.filter(({ subtitle }) => subtitle).map(({ title }) => title)).size).toBe(99);
});

test('25 prophets have 12,000 words, with several chapters for the longest accounts', async () => {
  const prophets = await sectionGroups('prophets').load();
  expect(prophets).toHaveLength(25);
  expect(wordCount(articlesOf(prophets))).toBeGreaterThanOrEqual(12_000);
  expect(prophets.filter(({ articles }) => articles.length >= 3).map(({ slug }) => slug)).toEqual(
    expect.arrayContaining(['musa', 'ibrahim', 'yusuf', 'nuh', 'isa']),
  );
});

test('history has 40 dated chapters of 200 words or more', async () => {
  const chapters = articlesOf(await sectionGroups('history').load());
  expect(chapters.length).toBeGreaterThanOrEqual(40);
  const lacking = chapters.filter((chapter) => wordCount([chapter]) < 200 || !/[٠-٩]/.test(chapter.subtitle));
  expect(lacking.map(({ title }) => title)).toEqual([]);
});

test('100 sunnahs in 10 categories each cite a hadith', async () => {
  const categories = await sectionGroups('sunnahs').load();
  const citesHadith = ({ blocks }) => blocks.some(({ sources }) => sources?.some(({ kind }) => kind === 'hadith'));
  expect(categories.length).toBeGreaterThanOrEqual(10);
  expect(articlesOf(categories).length).toBeGreaterThanOrEqual(100);
  expect(articlesOf(categories).filter((sunnah) => !citesHadith(sunnah))).toEqual([]);
});

test('a copied article quotes its ayat and names its sources', async () => {
  const mushaf = await readContent('quran_text');
  const blocks = [
    { kind: 'paragraph', text: 'فقرة' },
    { kind: 'ayah', first: 1, last: 1 },
    { kind: 'sources', sources: [{ kind: 'hadith', collection: 'bukhari', number: '8' }] },
  ];
  expect(articleText({ title: 'عنوان', blocks }, mushaf)).toBe(
    `عنوان\n\nفقرة\n\n﴿${mushaf[1]}﴾ [الفاتحة: ٢]\n\n[صحيح البخاري ٨]`,
  );
});
