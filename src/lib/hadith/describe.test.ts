import { hadithQuotation } from './describe';

const hadith = { numbers: ['7'], text: 'نص' };

test('a copied hadith carries its reference, its grade and who gave it', () => {
  const graded = { ...hadith, grades: [{ verdict: 'ضعيف', by: 'الألباني' }] };
  expect(hadithQuotation('abudawud', graded)).toBe('نص\n[سنن أبي داود ٧]\nالحكم: ضعيف (الألباني)');
});

test.each(['abudawud', 'tirmidhi', 'nasai', 'ibnmajah'])('an ungraded hadith of %s says so', (collection) => {
  expect(hadithQuotation(collection, hadith)).toContain('لم يذكر المصدر حكمًا');
});

test('the two Sahihs need no grade', () => {
  expect(hadithQuotation('muslim', { ...hadith, numbers: ['8c', 'intro9'] })).toBe(
    'نص\n[صحيح مسلم ٨\u00a0ج، (المقدمة ٩)]',
  );
});
