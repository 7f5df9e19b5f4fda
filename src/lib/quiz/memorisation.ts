import { AYAH_COUNT, type Surah } from '@/lib/quran/structure';
import { completeAyahQuestion, nextAyahQuestion, surahOfAyahQuestion, type Blank } from './ayahQuestions';
import { rightAnswer, ROUND_LENGTH, type Question } from './question';
import { dealt, shuffled, type Random } from './lists';
import { shuffledRound } from './round';
import { ayatOf, type Verses } from './verses';

export const TEST_KINDS = ['mixed', 'nextAyah', 'surahOfAyah'] as const;

export type TestKind = (typeof TEST_KINDS)[number];

/** Within one surah its name is no question, so only the whole Quran has kinds. */
export type Scope = { surah: Surah } | { kind: TestKind };

const BLANK_LENGTHS = [1, 2, 3, 4];

/** Adds a question unless it repeats a passage, or an answer as a refrain would. */
function add(test: Question[], question: Question | undefined) {
  if (!question) return;
  const repeats = (other: Question) =>
    other.passage?.text === question.passage?.text || rightAnswer(other) === rightAnswer(question);
  if (!test.some(repeats)) test.push(question);
}

function wholeQuranTest(verses: Verses, kind: TestKind, random: Random): Question[] {
  const test: Question[] = [];
  while (test.length < ROUND_LENGTH) {
    const asksNext = kind === 'mixed' ? test.length % 2 === 0 : kind === 'nextAyah';
    const ask = asksNext ? nextAyahQuestion : surahOfAyahQuestion;
    add(test, ask(verses, Math.floor(random() * AYAH_COUNT), random));
  }
  return test;
}

function surahTest(verses: Verses, surah: Surah, random: Random): Question[] {
  const test: Question[] = [];
  const ayat = shuffled(ayatOf(surah), random);
  for (const id of ayat) if (test.length < ROUND_LENGTH) add(test, nextAyahQuestion(verses, id, random));

  // A short surah is made up with every ayah's ending in turn, and then with their beginnings.
  const blanksAt = (side: Blank['side']) =>
    dealt(ayat.map((id) => shuffled(BLANK_LENGTHS, random).map((words) => ({ id, side, words }))));
  for (const blank of [...blanksAt('end'), ...blanksAt('start')]) {
    if (test.length < ROUND_LENGTH) add(test, completeAyahQuestion(verses, blank, random));
  }
  return test;
}

export function memorisationTest(verses: Verses, scope: Scope, random: Random): Question[] {
  const test = 'surah' in scope ? surahTest(verses, scope.surah, random) : wholeQuranTest(verses, scope.kind, random);
  return shuffledRound(test, random);
}
