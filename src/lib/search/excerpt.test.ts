import fc from 'fast-check';
import { excerptOf } from './excerpt';

const numbered = (count) => Array.from({ length: count }, (_, at) => String(at));
const shape = (count, words) =>
  excerptOf(numbered(count), { words, focus: words[0] }).map((piece) => `${piece.kind} ${piece.words.length}`);

test('a short ayah is kept whole', () => {
  expect(shape(16, [1, 2])).toEqual(['plain 1', 'marked 2', 'plain 13']);
});

test('a long ayah is trimmed around its match', () => {
  expect(shape(100, [50, 51])).toEqual(['gap 44', 'plain 6', 'marked 2', 'plain 6', 'gap 42']);
});

test('a distant match keeps a little context', () => {
  expect(shape(100, [0, 60])).toEqual(['marked 1', 'plain 13', 'gap 44', 'plain 2', 'marked 1', 'plain 2', 'gap 37']);
});

test('words stay whole and in order, and the best match is shown', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(59), { minLength: 1 }), (words) => {
      const pieces = excerptOf(numbered(60), { words, focus: words[0] });
      expect(pieces.flatMap((piece) => piece.words)).toEqual(numbered(60));
      expect(pieces.find((piece) => piece.words.includes(String(words[0]))).kind).toBe('marked');
    }),
  );
});
