import { z } from 'zod';
import { foldArabic } from '@/lib/arabic/fold';
import { itemAt } from '@/lib/content/itemAt';
import { ayahSource, fitsGap, passageWithGap, quranPassage } from '@/lib/quiz/ayahQuestions';
import { LEVELS, optionsFor, type Level, type Question } from '@/lib/quiz/question';
import { range, shuffled, type Random } from '@/lib/quiz/lists';
import { ayatWith, wordCount, type Verses } from '@/lib/quiz/verses';
import { AYAH_COUNT, idOf, type AyahId } from '@/lib/quran/structure';
import { numberedAyah } from '@/lib/quran/words';
import { prompts } from '@/strings/quiz';
import { numbersIn } from '../adhkar/table';
import { cellsOf, forEachLine, type TextFile } from '../learn/lines';
import { entriesFrom, type BankEntry } from './bank';

const QUOTED_WORDS = { min: 8, max: 30 };
const QUESTIONS_PER_LEVEL = 90;

// Names that are never ordinary words, as صالح, هود and يحيى can be. Each is also given as the mushaf's letters fold.
const SPELLINGS: Record<string, string[]> = {
  نوح: ['نوح', 'نوحا'],
  إبراهيم: ['ابرهيم', 'ابرهم'],
  لوط: ['لوط', 'لوطا'],
  يوسف: ['يوسف'],
  موسى: ['موسي'],
  داود: ['داود'],
  سليمان: ['سليمن'],
  أيوب: ['ايوب'],
  عيسى: ['عيسي'],
};

interface Story {
  prophet: string;
  level: Level;
  ayat: AyahId[];
  telltales: string[];
}

function ayatIn(passage: string): AyahId[] {
  const [surah, ayat = ''] = passage.split(':');
  return numbersIn(ayat).map((ayah) => idOf({ surah: Number(surah), ayah }));
}

function readStories(file: TextFile): Story[] {
  const stories: Story[] = [];
  forEachLine(file, (line) => {
    const [prophet = '', level, passages = '', telltales = ''] = cellsOf(line);
    stories.push({
      prophet,
      level: z.enum(LEVELS).parse(level),
      ayat: passages.split(' ').flatMap(ayatIn),
      telltales: telltales.split('، ').map(foldArabic),
    });
  });
  return stories;
}

/** An ayah with a telltale word is easy. Otherwise it has its story's level, and is set against stories of that level. */
export function prophetQuestions(file: TextFile, verses: Verses, standardQuran: string[], random: Random): BankEntry[] {
  const stories = readStories(file);
  const standard = (id: AyahId) => foldArabic(itemAt(standardQuran, id));
  const isQuotable = (id: AyahId) =>
    wordCount(verses, id) >= QUOTED_WORDS.min && wordCount(verses, id) <= QUOTED_WORDS.max;

  function storyOfAyah({ story, id }: { story: Story; id: AyahId }): Question | undefined {
    const namesHim = standard(id).includes(foldArabic(story.prophet));
    if (namesHim || ayatWith(verses, itemAt(verses.folded, id)).length > 1) return undefined;
    const alike = stories.filter(({ level }) => level === story.level).map(({ prophet }) => prophet);
    const options = optionsFor(story.prophet, shuffled(alike, random));
    const passage = quranPassage(numberedAyah(verses.text, id));
    return options && { form: 'storyOfAyah', prompt: prompts.storyOfAyah, passage, ...options, source: ayahSource(id) };
  }

  function missingProphet(id: AyahId): Question | undefined {
    const words = itemAt(verses.folded, id).split(' ');
    const named = Object.entries(SPELLINGS).filter(([, spellings]) => spellings.some((name) => words.includes(name)));
    const [prophet, spellings] = named[0] ?? [];
    if (!prophet || !spellings || standard(id).split(foldArabic(prophet)).length !== 2) return undefined;

    const at = words.findIndex((word) => spellings.includes(word));
    const wrong = shuffled(Object.entries(SPELLINGS), random)
      .filter(([, others]) => !others.some((name) => fitsGap(verses, id, at, at + 1, name)))
      .map(([name]) => name);
    const options = optionsFor(prophet, wrong);
    const passage = passageWithGap(verses, id, at, at + 1);
    return (
      options && { form: 'missingProphet', prompt: prompts.missingProphet, passage, ...options, source: ayahSource(id) }
    );
  }

  const storyAyat = stories.flatMap((story) => story.ayat.filter(isQuotable).map((id) => ({ story, id })));
  const hasTelltale = (id: AyahId, { telltales }: Story) => telltales.some((word) => standard(id).includes(word));
  const inStories = new Set(stories.flatMap(({ ayat }) => ayat));

  return LEVELS.flatMap((level) => {
    const ofLevel = storyAyat.filter(({ story, id }) => (hasTelltale(id, story) ? 'easy' : story.level) === level);
    // A name is easier to supply inside a known story than in a passing mention.
    const gapped = range(0, AYAH_COUNT - 1).filter((id) => (inStories.has(id) ? 'medium' : 'hard') === level);
    return [
      ...entriesFrom('prophets', level, shuffled(ofLevel, random), storyOfAyah, QUESTIONS_PER_LEVEL),
      ...entriesFrom('prophets', level, gapped.filter(isQuotable), missingProphet, QUESTIONS_PER_LEVEL),
    ];
  });
}
