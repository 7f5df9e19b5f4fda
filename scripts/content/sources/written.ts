import { readdirSync, readFileSync } from 'node:fs';
import type { Group, Section } from '@/lib/learn/articles';
import type { TextFile } from '../learn/lines';
import { parseGroup } from '../learn/parseGroup';
import type { CitedTexts } from '../learn/references';
import { ADHKAR_FOLDER, readHisn } from './adhkar';
import type { HadithLibrary } from './hadith';
import { readStandardText } from './quran';

const LEARN_FOLDER = 'content/learn';
const QUIZ_FOLDER = 'content/quiz';

export const WRITTEN_FOLDERS = [LEARN_FOLDER, QUIZ_FOLDER, ADHKAR_FOLDER];

const readTextFile = (path: string): TextFile => ({ path, text: readFileSync(path, 'utf8') });

export const readCitedTexts = (hadith?: HadithLibrary): CitedTexts => ({
  standardQuran: readStandardText(),
  hisn: readHisn(),
  hadith,
});

export function readSection(section: Section, texts: CitedTexts): Group[] {
  const folder = `${LEARN_FOLDER}/${section}`;
  return readdirSync(folder)
    .sort()
    .map((name) => parseGroup(readTextFile(`${folder}/${name}`), texts));
}

export const readQuizFile = (name: string): TextFile => readTextFile(`${QUIZ_FOLDER}/${name}.txt`);
