import { foldArabic } from '@/lib/arabic/fold';
import type { Level, Question, Subject } from '@/lib/quiz/question';
import type { Random } from '@/lib/quiz/lists';

export interface BankEntry {
  subject: Subject;
  level: Level;
  question: Question;
}

/** The Park–Miller generator, so that every build makes the same bank. */
export function seededRandom(seed: number): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}

/** What makes two questions the same. Where the prompt only says "which of these", the options are the question. */
function identityOf({ form, prompt, passage, options }: Question): string {
  const compared = form === 'earliestEvent' ? [...options].sort().join(' ') : '';
  // An ayah's number is left out, since a repeated ayah is one question.
  return foldArabic(`${prompt} ${passage?.text.replace(/[٠-٩]/g, '') ?? ''} ${compared}`);
}

/** Up to `limit` different questions, one for each of the `items` that can give one. */
export function entriesFrom<Item>(
  subject: Subject,
  level: Level,
  items: readonly Item[],
  ask: (item: Item) => Question | undefined,
  limit = Infinity,
): BankEntry[] {
  const entries = new Map<string, BankEntry>();
  for (const item of items) {
    if (entries.size >= limit) break;
    const question = ask(item);
    if (question) entries.set(identityOf(question), { subject, level, question });
  }
  return [...entries.values()];
}

/** Throws on a repeated option or a duplicate question. */
export function checkBank(entries: BankEntry[]): void {
  const seen = new Set<string>();
  const faults: string[] = [];
  for (const { subject, question } of entries) {
    const identity = identityOf(question);
    const options = new Set(question.options.map(foldArabic));
    if (options.size < question.options.length) faults.push(`${subject}: repeated option in «${question.prompt}»`);
    if (seen.has(identity)) faults.push(`${subject}: duplicate question «${question.prompt}»`);
    seen.add(identity);
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
