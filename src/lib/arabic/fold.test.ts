import fc from 'fast-check';
import { filterByName, foldArabic } from './fold';

const arabicBlocks = fc
  .oneof(fc.integer({ min: 0x600, max: 0x8ff }), fc.integer({ min: 0xfb50, max: 0xfeff }), fc.constant(0x20))
  .map((code) => String.fromCharCode(code));
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: arabicBlocks }));

describe('foldArabic', () => {
  test.each([
    ['vowel marks', 'مُحَمَّدٌ', 'محمد'],
    ['mushaf marks', 'ٱلۡعَٰلَمِينَۖ', 'العلمين'],
    ['tatweel', 'كتـــاب', 'كتاب'],
    ['alifs', 'أحمد إلى آدم', 'احمد الي ادم'],
    ['hamza seats', 'مؤمن بئر ماء', 'مومن بير ماء'],
    ['ta marbuta', 'مكة', 'مكه'],
    ['Persian and Urdu letters', 'کریم اللہ صلوۃ', 'كريم الله صلوه'],
    ['presentation forms', 'ﺍﻟﺴﻼﻡ ﷲ', 'السلام الله'],
    ['a spacing vowel inside a word', 'ﻛ\ufe77ﺘﺐ', 'كتب'],
    ['direction marks', '\u200fنو\u200dر\u202c', 'نور'],
    ['digits', '٢٥٥ ۴۵', '255 45'],
    ['Latin', 'São Paulo, İzmir, Łódź', 'sao paulo izmir lodz'],
    ['punctuation', ' «نور»،  على.نور؟ ', 'نور علي نور'],
  ])('%s', (_, text, folded) => {
    expect(foldArabic(text)).toBe(folded);
  });

  test('folding twice changes nothing', () => {
    fc.assert(
      fc.property(anyText, (text) => foldArabic(foldArabic(text)) === foldArabic(text)),
      { numRuns: 2000 },
    );
  });

  test('leaves only plain letters, digits and single spaces', () => {
    fc.assert(fc.property(anyText, (text) => /^([ء-يa-z0-9]+( [ء-يa-z0-9]+)*)?$/.test(foldArabic(text))));
  });
});

describe('filterByName', () => {
  const names = ['عبد الباسط عبد الصمد', 'أحمد العجمي', 'محمود خليل الحصري'];

  test.each([
    ['احمد', ['أحمد العجمي']],
    ['عبدالباسط', ['عبد الباسط عبد الصمد']],
    ['الحصرى محمود', ['محمود خليل الحصري']],
    ['  ', names],
    ['سعد', []],
  ])('«%s»', (typed, expected) => {
    expect(filterByName(names, typed, (name) => name)).toEqual(expected);
  });
});
