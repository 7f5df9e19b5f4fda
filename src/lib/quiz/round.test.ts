import fc from 'fast-check';
import { readContent } from '@/lib/content/files';
import { randomness } from '@test/randomness';
import { bankFile, LEVELS, SUBJECTS } from './question';
import { drawRound, scoreOf } from './round';

const BANKS = SUBJECTS.flatMap((subject) => LEVELS.map((level) => bankFile(subject, level)));
const wording = ({ prompt, passage, options }) => JSON.stringify([prompt, passage, [...options].sort()]);

test('the bank has 3,000 questions, in ten or more generated forms, none over a fifth of it', async () => {
  const bank = (await Promise.all(BANKS.map(readContent))).flat();
  const forms = [...new Set(bank.map(({ form }) => form))].filter((form) => form !== 'written');
  expect(bank.length).toBeGreaterThanOrEqual(3000);
  expect(forms.length).toBeGreaterThanOrEqual(10);
  for (const form of forms) {
    expect(bank.filter((question) => question.form === form).length).toBeLessThanOrEqual(bank.length / 5);
  }
});

test.each(BANKS)('%s has thirty written questions, and gives rounds of ten that mix forms', async (file) => {
  const bank = await readContent(file);
  const answers = new Map(bank.map((question) => [wording(question), question.options[question.correctIndex]]));
  expect(bank.filter(({ form }) => form === 'written').length).toBeGreaterThanOrEqual(30);

  fc.assert(
    fc.property(randomness, (random) => {
      const round = drawRound(bank, random);
      expect(new Set(round.map(wording)).size).toBe(10);
      expect(new Set(round.map(({ form }) => form)).size).toBeGreaterThan(1);
      for (const question of round)
        expect(question.options[question.correctIndex]).toBe(answers.get(wording(question)));
    }),
    { numRuns: 20 },
  );
});

test('the right answer is in each place about equally often', async () => {
  const bank = await readContent(bankFile('fiqh', 'easy'));
  const questions = fc.sample(randomness, 100).flatMap((random) => drawRound(bank, random));
  for (const place of [0, 1, 2, 3]) {
    expect(questions.filter(({ correctIndex }) => correctIndex === place).length).toBeGreaterThan(200);
  }
});

test('the score counts right answers', () => {
  expect(scoreOf([{ correctIndex: 2 }, { correctIndex: 0 }, { correctIndex: 3 }], [2, 1, 3])).toBe(2);
});
