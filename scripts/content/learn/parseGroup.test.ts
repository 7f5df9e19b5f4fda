import { readCitedTexts } from '../sources/written';
import { parseGroup } from './parseGroup';

const row = (number, text, verdict) => ({ numbers: [number], text, grades: verdict && [{ verdict, by: 'الألباني' }] });
const texts = readCitedTexts({
  bukhari: [{ rows: [row('1', 'بِالنِّيَّاتِ'), row('2', 'صَلْصَلَةِ الْجَرَسِ')] }],
  abudawud: [{ rows: [row('1', 'أَبْعَدَ', 'حسن صحيح'), row('3', 'فَلْيَرْتَدْ', 'ضعيف'), row('4', 'الْخَلاَءَ')] }],
});

const parse = (lines, cited = texts) =>
  parseGroup({ path: 'names/01-test.md', text: ['# مجموعة', '## مقال', ...lines].join('\n') }, cited);

test('reads an article, with its references resolved', () => {
  const lines = [
    '@subtitle معنى',
    'فقرة',
    '- بند',
    '@ayah 2:1-2 | لا ريب',
    '@hadith bukhari 2 | الجرس',
    '@book nur-al-yaqin',
  ];
  const address = { collection: 'bukhari', book: 1, row: 2 };
  expect(parse(lines).articles).toEqual([
    {
      title: 'مقال',
      subtitle: 'معنى',
      blocks: [
        { kind: 'paragraph', text: 'فقرة' },
        { kind: 'item', text: 'بند' },
        { kind: 'ayah', first: 7, last: 8 },
        {
          kind: 'sources',
          sources: [
            { kind: 'hadith', collection: 'bukhari', number: '2', address },
            { kind: 'book', book: 'nur-al-yaqin' },
          ],
        },
      ],
    },
  ]);
});

test.each([
  ['@ayah 1:8 | الحمد', 'No ayah 1:8'],
  ['@ayah 1:3 | الحمد', 'lacks its key'],
  ['@ayah 1:3-2 | الحمد', 'lacks its key'],
  ['@ayah 1:2', 'has no key'],
  ['@hadith bukhari 3 | بالنيات', 'there is no hadith'],
  ['@hadith bukhari 2 | بالنيات', 'lacks its key'],
  ['@hadith malik 1 | بالنيات', 'is not a hadith'],
  ['@hadith abudawud 3 | فليرتد', 'is not graded'],
  ['@hadith abudawud 4 | الخلاء', 'is not graded'],
  ['@dhikr 18:99 | العظيم', 'there is no dhikr'],
  ['@dhikr 18:1 | الأعلى', 'lacks its key'],
  ['@book unknown', 'is not a known source'],
  ['عام 622', 'does not belong'],
  ['قال تعالى ﴿آية﴾', 'does not belong'],
])('rejects «%s», and says where it is', (line, reason) => {
  expect(() => parse(['فقرة', line])).toThrow(new RegExp(`01-test.md:4: .*${reason}`));
});

test('rejects an empty body', () => {
  expect(() => parse([])).toThrow('empty body');
  expect(() => parse(['@book nur-al-yaqin'])).toThrow('empty body');
});

test('without the hadith, a citation is kept but has no address', () => {
  const { blocks } = parse(['فقرة', '@hadith bukhari 9 | الحياء'], { ...texts, hadith: undefined }).articles[0];
  expect(blocks[1].sources).toEqual([{ kind: 'hadith', collection: 'bukhari', number: '9' }]);
});
