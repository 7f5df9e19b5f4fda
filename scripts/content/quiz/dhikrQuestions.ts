import { z } from 'zod';
import { LEVELS, optionsFor, SUBJECTS, type Level, type Question, type Subject } from '@/lib/quiz/question';
import { shuffled, type Random } from '@/lib/quiz/lists';
import { prompts } from '@/strings/quiz';
import { cellsOf, forEachLine, shownText, type TextFile } from '../learn/lines';
import { citeDhikr, type CitedTexts } from '../learn/references';
import { entriesFrom, type BankEntry } from './bank';

const SOURCE = { kind: 'book', book: 'hisn-al-muslim' } as const;

interface Occasion {
  subject: Subject;
  level: Level;
  dhikr: string;
  when: string;
}

function readOccasions(file: TextFile, texts: CitedTexts): Occasion[] {
  const occasions: Occasion[] = [];
  forEachLine(file, (line) => {
    const [subject, level, reference = '', key = '', when] = cellsOf(line);
    const [part, ...more] = citeDhikr(reference, key, texts);
    if (!part || !('text' in part) || more.length > 0) throw new Error(`${reference} quotes the Quran`);
    occasions.push({
      subject: z.enum(SUBJECTS).parse(subject),
      level: z.enum(LEVELS).parse(level),
      dhikr: part.text,
      when: shownText(when),
    });
  });
  return occasions;
}

/** Asks each occasion both ways round. Wrong answers come from the others of its subject and level. */
export function dhikrQuestions(file: TextFile, texts: CitedTexts, random: Random): BankEntry[] {
  const occasions = readOccasions(file, texts);
  return SUBJECTS.flatMap((subject) =>
    LEVELS.flatMap((level) => {
      const peers = occasions.filter((occasion) => occasion.subject === subject && occasion.level === level);
      const optionsOf = (occasion: Occasion, field: 'dhikr' | 'when') =>
        optionsFor(
          occasion[field],
          shuffled(peers, random).map((peer) => peer[field]),
        );

      function occasionOfDhikr(occasion: Occasion): Question | undefined {
        const options = optionsOf(occasion, 'when');
        const passage = { text: occasion.dhikr, script: 'prose' } as const;
        return (
          options && { form: 'occasionOfDhikr', prompt: prompts.occasionOfDhikr, passage, ...options, source: SOURCE }
        );
      }

      function dhikrOfOccasion(occasion: Occasion): Question | undefined {
        const options = optionsOf(occasion, 'dhikr');
        const prompt = prompts.dhikrOfOccasion(occasion.when);
        return options && { form: 'dhikrOfOccasion', prompt, ...options, optionScript: 'prose', source: SOURCE };
      }

      return [occasionOfDhikr, dhikrOfOccasion].flatMap((ask) => entriesFrom(subject, level, peers, ask));
    }),
  );
}
