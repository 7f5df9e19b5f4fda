import fc from 'fast-check';
import { spreadOver, wordAt } from './recitedWord';

test('an ayah is shared among its words by their letters, not their marks', () => {
  expect(spreadOver(['قُلۡ', 'هُوَ', 'ٱللَّهُ', 'أَحَدٌ'], 1100)).toEqual([0, 200, 400, 800]);
});

test('a word lasts until the next one starts', () => {
  expect([0, 0.619, 0.62, 99].map((seconds) => wordAt([60, 620, 1320], seconds))).toEqual([0, 0, 1, 2]);
});

test('every word has its turn, in order, within the ayah', () => {
  const words = fc.array(fc.stringMatching(/^[ب-غ]{1,9}$/), { minLength: 1, maxLength: 130 });
  fc.assert(
    fc.property(words, fc.integer({ min: 5000, max: 300_000 }), (ayah, durationMs) => {
      const starts = spreadOver(ayah, durationMs);
      expect(starts.map((start) => wordAt(starts, (start + 1) / 1000))).toEqual(ayah.map((_, at) => at));
      expect(starts.at(-1)).toBeLessThan(durationMs);
    }),
  );
});
