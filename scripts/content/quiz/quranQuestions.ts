import { arabicDigits } from '@/lib/arabic/digits';
import {
  ayahSource,
  completeAyahQuestion,
  nextAyahQuestion,
  quranOptions,
  surahOfAyahQuestion,
  surahsNear,
} from '@/lib/quiz/ayahQuestions';
import { LEVELS, optionsFor, type Level, type Question } from '@/lib/quiz/question';
import { range, shuffled, type Random } from '@/lib/quiz/lists';
import { ayatOf, openingOf, wordCount, type Verses } from '@/lib/quiz/verses';
import { JUZ_COUNT, juzOf, surahs, type AyahId, type Surah } from '@/lib/quran/structure';
import { prompts } from '@/strings/quiz';
import { entriesFrom, type BankEntry } from './bank';

const FIRST_SHORT_SURAH = 93;
const FIRST_OF_LAST_TWO_JUZ = 67;
const MUCH_RECITED = [18, 36, 55, 56];
const QUESTIONS_PER_AYAH_FORM = 200;
const LONGEST_QUOTED_AYAH = 30;

/** Easy is what most children learn; medium is the last two juz and the surahs read most; hard is the rest. */
function levelOf({ number }: Surah): Level {
  if (number === 1 || number >= FIRST_SHORT_SURAH) return 'easy';
  return number >= FIRST_OF_LAST_TWO_JUZ || MUCH_RECITED.includes(number) ? 'medium' : 'hard';
}

/** Wrong numbers lie on either side by chance, so that the right one is not always in the middle. */
function numberOptions(right: number, min: number, max: number, random: Random) {
  const step = Math.max(1, Math.round(right / 15));
  const near = range(-4, 4).map((offset) => right + offset * step);
  const possible = near.filter((number) => number >= min && number <= max);
  return optionsFor(arabicDigits(right), shuffled(possible, random).map(arabicDigits));
}

function surahForms(verses: Verses, random: Random): ((surah: Surah) => Question | undefined)[] {
  const source = (surah: Surah) => ayahSource(surah.firstAyah);
  return [
    (surah) => {
      const openings = surahsNear(surah, random).map(({ firstAyah }) => openingOf(verses, firstAyah));
      // The schools differ on whether the basmala is al-Fatiha's first ayah.
      const options = surah.number > 1 && quranOptions(openingOf(verses, surah.firstAyah), openings, () => true);
      if (!options) return undefined;
      return { form: 'openingAyah', prompt: prompts.openingAyah(surah.name), ...options, source: source(surah) };
    },
    (surah) => {
      const next = surahs[surah.number];
      const names = surahsNear(surah, random).map(({ name }) => name);
      const options = next && optionsFor(next.name, names);
      return options && { form: 'nextSurah', prompt: prompts.nextSurah(surah.name), ...options, source: source(next) };
    },
    (surah) => {
      const options = numberOptions(surah.ayahCount, 3, Infinity, random);
      const last = ayahSource(surah.firstAyah + surah.ayahCount - 1);
      return options && { form: 'ayahCount', prompt: prompts.ayahCount(surah.name), ...options, source: last };
    },
    (surah) => {
      const juz = juzOf(surah.firstAyah);
      // A third of all surahs are in the last juz, which would make one answer too easy to guess.
      const options = juz < JUZ_COUNT ? numberOptions(juz, 1, JUZ_COUNT, random) : undefined;
      return (
        options && { form: 'juzOfSurah', prompt: prompts.juzOfSurah(surah.name), ...options, source: source(surah) }
      );
    },
  ];
}

function ayahForms(verses: Verses, random: Random): ((id: AyahId) => Question | undefined)[] {
  const hiddenWords = (id: AyahId) => (wordCount(verses, id) > 4 ? 2 : 1);
  return [
    (id) => nextAyahQuestion(verses, id, random),
    (id) => completeAyahQuestion(verses, { id, side: 'end', words: hiddenWords(id) }, random),
    (id) => surahOfAyahQuestion(verses, id, random),
  ];
}

export function quranQuestions(verses: Verses, random: Random): BankEntry[] {
  return LEVELS.flatMap((level) => {
    const ofLevel = surahs.filter((surah) => levelOf(surah) === level);
    const ayat = ofLevel.flatMap(ayatOf).filter((id) => wordCount(verses, id) <= LONGEST_QUOTED_AYAH);
    return [
      ...surahForms(verses, random).flatMap((ask) => entriesFrom('quran', level, ofLevel, ask)),
      ...ayahForms(verses, random).flatMap((ask) =>
        entriesFrom('quran', level, shuffled(ayat, random), ask, QUESTIONS_PER_AYAH_FORM),
      ),
    ];
  });
}
