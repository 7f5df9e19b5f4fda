import type { Group, Section } from '@/lib/learn/articles';
import { optionsFor, type Level, type Question } from '@/lib/quiz/question';
import { shuffled, type Random } from '@/lib/quiz/lists';
import { prompts } from '@/strings/quiz';
import { entriesFrom, type BankEntry } from './bank';

// What comes before and after this step depends on the number of rak'ahs.
const VARYING_STEP = 'التشهد الأول';

/** Asks for the order of a guide's steps. Wrong answers are steps that neither follow nor precede the one named. */
export function stepQuestions(section: Section, guide: Group[], level: Level, random: Random): BankEntry[] {
  const part = guide.find(({ slug }) => slug === 'steps');
  if (!part) throw new Error(`The ${section} guide has no steps`);
  const steps = part.articles.map(({ title }) => title);

  return entriesFrom('fiqh', level, [...steps.entries()], ([at, step]): Question | undefined => {
    const next = steps[at + 1];
    const distant = steps.filter((_, other) => Math.abs(other - at) > 2);
    const options =
      next && ![step, next].includes(VARYING_STEP) ? optionsFor(next, shuffled(distant, random)) : undefined;
    const prompt = prompts.nextStep(step, part.title);
    return options && { form: 'nextStep', prompt, ...options, source: { kind: 'section', section } };
  });
}
