import fc from 'fast-check';
import { meaningsIn } from './meanings';

const read = (entry, ayah) => meaningsIn(entry, ayah.split(' ')).map(({ first, end, text }) => [first, end, text]);

test('a meaning runs from its quotation to the next, whatever their vowels and spaces', () => {
  expect(read('مقدمة «كَتَبَ» خطّ: «فيالدفتر» أي الكراسة.', 'كتب في الدفتر')).toEqual([
    [0, 1, 'خطّ'],
    [1, 3, 'أي الكراسة.'],
  ]);
});

test('a repeated word is matched in its turn', () => {
  expect(read('«علم» أول «ثم» «علم» ثان', 'علم ثم علم')).toEqual([
    [0, 1, 'أول'],
    [2, 3, 'ثان'],
  ]);
});

test('a quotation from elsewhere stays inside the meaning, even if the ayah has its word further on', () => {
  expect(read('«كتب» كقوله «قلم» هناك «الطالب درسه» حفظه «قلم» أداة', 'كتب الطالب درسه قلم')).toEqual([
    [0, 1, 'كقوله «قلم» هناك'],
    [1, 3, 'حفظه'],
    [3, 4, 'أداة'],
  ]);
});

test('what follows a prefix explains no word', () => {
  expect(read('«كتب» خطّ «و» أيضًا «رسم» صوّر', 'كتب ورسم')).toEqual([
    [0, 1, 'خطّ'],
    [1, 2, 'صوّر'],
  ]);
});

test('meanings are in order and within the ayah, whatever is quoted', () => {
  const word = fc.constantFrom('من', 'ومن', 'قال', 'ما', 'و', 'ا');
  const words = fc.array(word, { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(words, fc.array(word, { maxLength: 8 }), (ayah, quoted) => {
      const meanings = meaningsIn(quoted.map((text) => `«${text}» شرح`).join(' '), ayah);
      meanings.forEach(({ first, end }, at) => {
        expect(first).toBeGreaterThanOrEqual(meanings[at - 1]?.end ?? 0);
        expect(end).toBeGreaterThan(first);
        expect(end).toBeLessThanOrEqual(ayah.length);
      });
    }),
  );
});
