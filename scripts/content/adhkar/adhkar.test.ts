import { chaptersOf } from '@/lib/adhkar/chapters';
import { foldArabic } from '@/lib/arabic/fold';
import { readBuilt } from '../output';
import { readHisn } from '../sources/adhkar';
import { readStandardText } from '../sources/quran';
import { tidyText } from './tidy';

const occasions = readBuilt('adhkar');
const chapters = chaptersOf(occasions);
const items = readHisn().flatMap((chapter) => chapter.items);
const adhkarOf = (number) => chapters.find((chapter) => chapter.number === number).adhkar;
const letters = (text) => text.replace(/[^ء-غف-ي]/g, '');
const textOf = (parts) => parts.map(({ text = '' }) => text).join(' ');
const quotesQuran = ({ parts }) => parts.some((part) => 'first' in part);

// Leaves out the letters that mushaf, standard and the package's spellings disagree on.
const skeleton = (text) => foldArabic(text).replace(/[اويء\d ]/g, '');

test('all 134 chapters are there, morning, evening, after prayer and sleep first', () => {
  expect([chapters.length, items.length]).toEqual([134, 337]);
  expect(occasions[0].chapters.map(({ title }) => title)).toEqual([
    'أذكار الصباح',
    'أذكار المساء',
    'الأذكار بعد السلام من الصلاة',
    'أذكار النوم',
  ]);
});

test.each([
  [26, 'سبحان الله', 33],
  [26, 'والحمد لله', 33],
  [26, 'والله اكبر', 33],
  [26, 'استغفر الله', 3],
  [28, 'سبحان الله', 33],
  [28, 'والحمد لله', 33],
  [28, 'والله اكبر', 34],
  [18, 'سبحان ربي العظيم', 3],
  [20, 'سبحان ربي الاعلي', 3],
  [124, 'وقل سبع مرات', 7],
])('in chapter %i, «%s» counts %i', (number, opening, target) => {
  expect(adhkarOf(number).find(({ folded }) => folded.startsWith(opening)).target).toBe(target);
});

test('no dhikr that ends by saying how often to repeat it counts once', () => {
  const sayingHowOften = chapters.flatMap(({ adhkar }) => adhkar).filter(({ folded }) => /(ثلاثا|مرات)$/.test(folded));
  expect(sayingHowOften.length).toBeGreaterThan(8);
  expect(sayingHowOften.filter(({ target }) => target === 1)).toEqual([]);
});

test('tidying and dividing into counters change no letter', () => {
  const shown = letters(chapters.flatMap(({ adhkar }) => adhkar.map(({ parts }) => textOf(parts))).join(''));
  expect(items.filter((item) => !quotesQuran(item) && !shown.includes(letters(item.typed)))).toEqual([]);
});

test('each Quran passage is the one that the package typed, and none stays typed', () => {
  const standard = readStandardText();
  const spelled = (part) => part.text ?? part.excerpt ?? standard.slice(part.first, part.last + 1).join(' ');
  for (const { typed, parts } of items.filter(quotesQuran)) {
    const withoutReference = typed.replace(/\n\[.*\]\.$/, '');
    expect(skeleton(parts.map(spelled).join(' '))).toBe(skeleton(withoutReference));
  }
  expect(items.filter(({ parts }) => /[﴿﴾ٱ]/.test(textOf(parts)))).toEqual([]);
});

test.each([
  ['((نص)).', 'نص.'],
  ['( نـص , آخر ) ', 'نص، آخر'],
  ['قال:((نص (ثلاثا) آخر', 'قال: نص (ثلاثا) آخر'],
  ['قال: ((نص)) ، ثم', 'قال: «نص»، ثم'],
])('%s is tidied to %s', (typed, tidy) => {
  expect(tidyText(typed)).toBe(tidy);
});
