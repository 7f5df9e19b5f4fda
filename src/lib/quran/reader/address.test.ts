import { parseAddress } from './address';

// Al-Kahf is preceded by 2,140 ayat, and its page 294 opens at its fifth.
const AL_KAHF = 2140;

test.each([
  [{ surah: '18', ayah: '10' }, AL_KAHF + 9],
  [{ surah: ' ١٨ ', ayah: '۱۰' }, AL_KAHF + 9],
  [{ surah: 'سورة الكَهْف', ayah: ' ' }, AL_KAHF],
  [{ surah: 'كهف' }, AL_KAHF],
  [{ surah: 'ال عمران' }, 293],
  [{ page: '٢٩٤' }, AL_KAHF + 4],
  [{ surah: '114', ayah: '6' }, 6235],
])('%j names an ayah', (typed, ayah) => expect(parseAddress(typed)).toMatchObject({ ayah }));

test.each([
  [{ surah: '115' }, 'surah', 'من ١ إلى ١١٤'],
  [{ surah: '0' }, 'surah', 'من ١ إلى ١١٤'],
  [{ surah: '' }, 'surah', 'لا توجد سورة'],
  [{ surah: '18', ayah: '111' }, 'ayah', 'الكهف من ١ إلى ١١٠'],
  [{ surah: '18', ayah: '1.5' }, 'ayah', 'الكهف من ١ إلى ١١٠'],
  [{ page: '605' }, 'page', 'من ١ إلى ٦٠٤'],
  [{}, 'page', 'من ١ إلى ٦٠٤'],
])('%j is refused with the range that it may take', (typed, field, range) =>
  expect(parseAddress(typed)).toEqual({ field, problem: expect.stringContaining(range) }),
);

test('an address carries a word to open at and words to mark, and drops what is no number', () => {
  expect(parseAddress({ surah: '1', word: '2', words: '1.x.3' })).toEqual({ ayah: 0, word: 2, markedWords: [1, 3] });
});
