import { z } from 'zod';
import { foldArabic } from '@/lib/arabic/fold';
import { sectionFile, SECTIONS, type Group, type Section } from '@/lib/learn/articles';
import { bankFile, LEVELS, SUBJECTS } from '@/lib/quiz/question';
import { FOLDED_TEXT_FILE, type Verses } from '@/lib/quiz/verses';
import { AYAH_COUNT } from '@/lib/quran/structure';
import { wordsOf } from '@/lib/quran/words';
import type { CitedTexts } from '../learn/references';
import { bankSchema, sectionSchema } from '../learn/schemas';
import { checkBank, seededRandom, type BankEntry } from '../quiz/bank';
import { dateQuestions } from '../quiz/dateQuestions';
import { dhikrQuestions } from '../quiz/dhikrQuestions';
import { prophetQuestions } from '../quiz/prophetQuestions';
import { quranQuestions } from '../quiz/quranQuestions';
import { stepQuestions } from '../quiz/stepQuestions';
import { writtenQuestions } from '../quiz/writtenQuestions';
import { readHadith } from '../sources/hadith';
import { readMushafText } from '../sources/quran';
import { readCitedTexts, readQuizFile, readSection, WRITTEN_FOLDERS } from '../sources/written';
import type { Step } from '../step';

type Sections = Record<Section, Group[]>;

const foldedSchema = z.array(z.string().regex(/^[ء-ي]+( [ء-ي]+)*$/)).length(AYAH_COUNT);

/** One folded word for each of the mushaf's, so that both count words alike. */
const foldByWord = (ayah: string) =>
  wordsOf(ayah)
    .map((word) => foldArabic(word).replaceAll(' ', ''))
    .join(' ');

function questionBank(sections: Sections, verses: Verses, texts: CitedTexts): BankEntry[] {
  const random = seededRandom(1448);
  return [
    ...SUBJECTS.flatMap((subject) => writtenQuestions(subject, readQuizFile(subject), texts)),
    ...quranQuestions(verses, random),
    ...prophetQuestions(readQuizFile('stories'), verses, texts.standardQuran, random),
    ...dateQuestions(sections.history, random),
    ...dhikrQuestions(readQuizFile('occasions'), texts, random),
    ...stepQuestions('wudu', sections.wudu, 'easy', random),
    ...stepQuestions('prayer', sections.prayer, 'medium', random),
  ];
}

const articleCount = (groups: Group[]) => groups.flatMap(({ articles }) => articles).length;

export default {
  inputs: WRITTEN_FOLDERS,
  async build(output) {
    const { library, missing } = await readHadith();
    const texts = readCitedTexts(library);
    const sections = Object.fromEntries(SECTIONS.map((section) => [section, readSection(section, texts)])) as Sections;
    for (const section of SECTIONS) output.write(sectionFile(section), sectionSchema, sections[section]);

    const text = readMushafText();
    const folded = text.map(foldByWord);
    output.write(FOLDED_TEXT_FILE, foldedSchema, folded);

    const bank = questionBank(sections, { text, folded }, texts);
    checkBank(bank);
    for (const subject of SUBJECTS) {
      for (const level of LEVELS) {
        const entries = bank.filter((entry) => entry.subject === subject && entry.level === level);
        const questions = entries.map(({ question }) => question);
        output.write(bankFile(subject, level), bankSchema, questions);
      }
    }

    return {
      counts: {
        names: articleCount(sections.names),
        prophets: sections.prophets.length,
        history: articleCount(sections.history),
        sunnahs: articleCount(sections.sunnahs),
        questions: bank.length,
      },
      missing: missing && 'The hadith that articles and questions cite were not checked, and do not open.',
    };
  },
} satisfies Step;
