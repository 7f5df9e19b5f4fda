import { plainText, previewOf } from './plainText';

const parts = [
  { text: 'يقرأ' },
  { first: 0, last: 0, excerpt: 'بسملة' },
  { first: 207, last: 207, excerpt: 'حسنة\u0657' },
];

test('Quran is copied with its place and with marks that any font can draw', () => {
  const mushaf = Object.assign([], { 261: 'آية الكرسي' });
  expect(plainText([...parts, { first: 261, last: 261 }], mushaf)).toBe(
    'يقرأ\nبسملة\n﴿حسنة\u064b﴾ [البقرة: ٢٠١]\n﴿آية الكرسي﴾ [البقرة: ٢٥٥]',
  );
});

test('a preview names the Quran instead of setting it in another font', () => {
  expect(previewOf(parts)).toBe('يقرأ [البقرة: ٢٠١]');
});
