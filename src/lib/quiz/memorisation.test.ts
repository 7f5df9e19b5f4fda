import fc from 'fast-check';
import { readContent } from '@/lib/content/files';
import { idOf, surahByNumber, surahOf, surahs } from '@/lib/quran/structure';
import { nextAyahQuestion, surahOfAyahQuestion } from './ayahQuestions';
import { memorisationTest, TEST_KINDS } from './memorisation';
import { FOLDED_TEXT_FILE } from './verses';
import { randomness } from '@test/randomness';

// Questions are judged against the bare letters of the mushaf, with none of the code that made them.
const letters = (text) =>
  text
    .replace(/[^\p{Lo}\s…]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

let verses, bare;

beforeAll(async () => {
  verses = { text: await readContent('quran_text'), folded: await readContent(FOLDED_TEXT_FILE) };
  bare = verses.text.map(letters);
});

const textOf = ({ firstAyah, ayahCount }) => ` ${bare.slice(firstAyah, firstAyah + ayahCount).join(' ')} `;

function isTrue({ form, passage, source }, option) {
  const shown = letters(passage.text);
  if (form === 'surahOfAyah') return textOf(surahs.find(({ name }) => name === option)).includes(` ${shown} `);
  const surah = surahOf(source.first);
  if (form === 'completeAyah') return textOf(surah).includes(` ${shown.replace('…', letters(option))} `);
  return textOf(surah).includes(` ${shown} ${letters(option).replace(' …', '')} `);
}

function expectFair(question) {
  expect(new Set(question.options.map(letters)).size).toBe(4);
  expect(question.options.filter((option) => isTrue(question, option))).toEqual([
    question.options[question.correctIndex],
  ]);
}

function expectValid(questions) {
  expect(new Set(questions.map(({ passage }) => passage.text)).size).toBe(10);
  questions.forEach(expectFair);
}

test('each of the 114 surahs gives ten fair questions of its own', () => {
  expect(surahs).toHaveLength(114);
  fc.assert(
    fc.property(randomness, (random) => {
      for (const surah of surahs) {
        const questions = memorisationTest(verses, { surah }, random);
        expectValid(questions);
        expect(questions.every(({ source }) => surahOf(source.first) === surah)).toBe(true);
      }
    }),
    { numRuns: 2 },
  );
});

test('the shortest surahs never run out of questions', () => {
  const shortest = fc.constantFrom(...surahs.filter(({ ayahCount }) => ayahCount <= 6));
  fc.assert(
    fc.property(shortest, randomness, (surah, random) => expectValid(memorisationTest(verses, { surah }, random))),
    { numRuns: 60 },
  );
});

test.each(TEST_KINDS)('a %s test of the whole Quran is fair and keeps to its kind', (kind) => {
  fc.assert(
    fc.property(randomness, (random) => {
      const questions = memorisationTest(verses, { kind }, random);
      expectValid(questions);
      const forms = [...new Set(questions.map(({ form }) => form))].sort();
      expect(forms).toEqual(kind === 'mixed' ? ['nextAyah', 'surahOfAyah'] : [kind]);
    }),
    { numRuns: 10 },
  );
});

const [random] = fc.sample(randomness, 1);

test.each([26, 54, 55, 77, 109])('no ayah of surah %i has two right followers', (number) => {
  const { firstAyah, ayahCount } = surahByNumber(number);
  const questions = Array.from({ length: ayahCount }, (_, at) => nextAyahQuestion(verses, firstAyah + at, random));
  expect(questions.filter(Boolean).length).toBeGreaterThan(ayahCount * 0.8);
  questions.filter(Boolean).forEach(expectFair);
});

test('a refrain is shown with the ayah before it', () => {
  const { passage } = nextAyahQuestion(verses, idOf({ surah: 55, ayah: 13 }), random);
  expect(passage.text.match(/[٠-٩]+/g)).toEqual(['١٢', '١٣']);
});

test.each([
  [1, 2],
  [2, 1],
  [61, 1],
])('the surah of %i:%i is never asked, since another has the same words', (surah, ayah) => {
  expect(surahOfAyahQuestion(verses, idOf({ surah, ayah }), random)).toBeUndefined();
});
