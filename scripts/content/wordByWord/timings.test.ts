import { existsSync } from 'node:fs';
import { refOf } from '@/lib/quran/structure';
import { wordsOf } from '@/lib/quran/words';
import { readBuilt } from '../output';
import { wordStarts } from './timings';

/** One second for each of `count` words. */
const evenly = (count) => Array.from({ length: count }, (_, at) => [at, at + 1, at * 1000, at * 1000 + 900]);

test('a segment shares its time with its words and those that the source skips', () => {
  const segments = [
    [0, 2, 0, 1000],
    [2, 3, 1000, 2000],
    [4, 5, 2000, 3000],
  ];
  expect(wordStarts('2:2', segments, 5)).toEqual([0, 500, 1000, 1500, 2000]);
});

test('a segment with no length does not hide the word after it', () => {
  expect(
    wordStarts(
      '2:2',
      [
        [0, 1, 200, 50],
        [1, 2, 160, 2330],
      ],
      2,
    ),
  ).toEqual([160, 160]);
});

test('«بعد ما» is one word in the source and two here', () => {
  expect(wordStarts('2:181', evenly(13), 14).slice(1, 5)).toEqual([1000, 2000, 2500, 3000]);
});

test('«مالي» is two words in the source and one here', () => {
  expect(wordStarts('27:20', evenly(12), 11).slice(2, 5)).toEqual([2000, 3000, 5000]);
});

test('opening letters are one word, whether or not the source counts two', () => {
  expect(wordStarts('12:1', evenly(6), 5)).toEqual([0, 2000, 3000, 4000, 5000]);
  expect(wordStarts('12:1', evenly(5), 5)).toEqual([0, 1000, 2000, 3000, 4000]);
});

const hasTimings = existsSync('assets/content/timings_alafasy_128kbps.content');
if (!hasTimings) console.warn('This build has no word timings, so they are not checked against the text.');

(hasTimings ? test : test.skip).each([
  ['timings_alafasy_128kbps', [{ surah: 50, ayah: 34 }]],
  ['timings_husary_64kbps', []],
])('%s has a start for every word of all 6,236 ayat, in order, or falls back on the estimate', (file, untimed) => {
  const timings = readBuilt(file);
  const text = readBuilt('quran_text');
  const linesUp = (starts, id) =>
    starts.length === wordsOf(text[id]).length && starts.every((start, at) => start >= (starts[at - 1] ?? 0));
  expect(timings).toHaveLength(6236);
  expect(timings.flatMap((starts, id) => (starts && !linesUp(starts, id) ? [refOf(id)] : []))).toEqual([]);
  expect(timings.flatMap((starts, id) => (starts ? [] : [refOf(id)]))).toEqual(untimed);
});
