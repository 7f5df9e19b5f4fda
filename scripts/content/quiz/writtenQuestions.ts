import { z } from 'zod';
import { LEVELS, type Subject } from '@/lib/quiz/question';
import { cellsOf, forEachLine, shownText, type TextFile } from '../learn/lines';
import { citeSource, type CitedTexts } from '../learn/references';
import type { BankEntry } from './bank';

const CELLS = 8;

export function writtenQuestions(subject: Subject, file: TextFile, texts: CitedTexts): BankEntry[] {
  const entries: BankEntry[] = [];
  forEachLine(file, (line) => {
    const cells = cellsOf(line);
    if (cells.length !== CELLS) throw new Error(`a question has ${CELLS} cells, not ${cells.length}`);
    const [level, prompt, ...options] = cells.slice(0, -2);
    const [source = '', key = ''] = cells.slice(-2);
    const [kind = '', ...reference] = source.split(' ');
    entries.push({
      subject,
      level: z.enum(LEVELS).parse(level),
      question: {
        form: 'written',
        prompt: shownText(prompt),
        options: options.map(shownText),
        correctIndex: 0,
        source: citeSource(kind, reference.join(' '), key, texts),
      },
    });
  });
  return entries;
}
