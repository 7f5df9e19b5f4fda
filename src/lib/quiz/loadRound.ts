import { readContent } from '@/lib/content/files';
import { mushafText } from '@/lib/quran/text';
import { memorisationTest, type Scope } from './memorisation';
import { bankFile, type Level, type Question, type Subject } from './question';
import { drawRound } from './round';
import { FOLDED_TEXT_FILE } from './verses';

export async function loadQuiz(subject: Subject, level: Level): Promise<Question[]> {
  // The mushaf brings its font, in which questions quote it.
  const [bank] = await Promise.all([readContent<Question[]>(bankFile(subject, level)), mushafText.load()]);
  return drawRound(bank, Math.random);
}

export async function loadMemorisationTest(scope: Scope): Promise<Question[]> {
  const [text, folded] = await Promise.all([mushafText.load(), readContent<string[]>(FOLDED_TEXT_FILE)]);
  return memorisationTest({ text, folded }, scope, Math.random);
}
