import { itemAt } from '@/lib/content/itemAt';
import type { Source } from '@/lib/learn/articles';

export const SUBJECTS = ['quran', 'seerah', 'prophets', 'hadith', 'fiqh', 'history'] as const;
export const LEVELS = ['easy', 'medium', 'hard'] as const;

export type Subject = (typeof SUBJECTS)[number];
export type Level = (typeof LEVELS)[number];

export const FORMS = [
  'written',
  'nextAyah',
  'completeAyah',
  'surahOfAyah',
  'openingAyah',
  'nextSurah',
  'ayahCount',
  'juzOfSurah',
  'storyOfAyah',
  'missingProphet',
  'earliestEvent',
  'eventDate',
  'occasionOfDhikr',
  'dhikrOfOccasion',
  'nextStep',
] as const;

export const ROUND_LENGTH = 10;
export const WRONG_OPTIONS = 3;

/** Stands for words that are left out of a passage or an option. */
export const GAP = '…';

/** Text that needs a font of its own: mushaf text, or vowelled prose. */
export type Script = 'quran' | 'prose';

export interface Question {
  form: (typeof FORMS)[number];
  prompt: string;
  passage?: { text: string; script: Script };
  options: string[];
  optionScript?: Script;
  correctIndex: number;
  source: Source;
}

export const bankFile = (subject: Subject, level: Level) => `quiz_${subject}_${level}`;

export const rightAnswer = ({ options, correctIndex }: Question): string => itemAt(options, correctIndex);

/** The right answer with the first three different `candidates`, or nothing if there are not that many. */
export function optionsFor(right: string, candidates: readonly string[]) {
  const options = [...new Set([right, ...candidates])].slice(0, WRONG_OPTIONS + 1);
  return options.length > WRONG_OPTIONS ? { options, correctIndex: 0 } : undefined;
}
