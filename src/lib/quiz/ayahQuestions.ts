import { itemAt } from '@/lib/content/itemAt';
import { AYAH_COUNT, surahOf, surahs, type AyahId, type Surah } from '@/lib/quran/structure';
import { ayahEnding, numberedAyah } from '@/lib/quran/words';
import { prompts } from '@/strings/quiz';
import { GAP, optionsFor, WRONG_OPTIONS, type Question } from './question';
import { range, shuffled, type Random } from './lists';
import {
  ayatOf,
  ayatWith,
  isFoundInOneSurah,
  neighboursOf,
  openingOf,
  wordCount,
  wordingOf,
  type Verses,
  type Wording,
} from './verses';

// Each question here is undefined where its ayah cannot give a fair one.

const MAX_PASSAGE_AYAT = 3;
const NEARBY_SURAHS = 5;
const CONTEXT_WORDS = 2;

export const ayahSource = (first: AyahId, last = first) => ({ kind: 'ayah', first, last }) as const;

export const quranPassage = (text: string) => ({ text, script: 'quran' }) as const;

/** Options that differ in more than their vowels. Only as many candidates are tried as it takes. */
export function quranOptions(right: Wording, candidates: Wording[], isWrong: (wording: Wording) => boolean) {
  const wrong: Wording[] = [];
  for (const candidate of candidates) {
    if (wrong.length === WRONG_OPTIONS) break;
    const isNew = [right, ...wrong].every(({ folded }) => folded !== candidate.folded);
    if (isNew && isWrong(candidate)) wrong.push(candidate);
  }
  const options = optionsFor(
    right.shown,
    wrong.map(({ shown }) => shown),
  );
  return options && ({ ...options, optionScript: 'quran' } as const);
}

/** The fewest ayat, ending at `id`, that its surah has only once. A refrain needs the ayah before it. */
function unmistakablePassage({ folded }: Verses, id: AyahId): AyahId[] | undefined {
  const surah = surahOf(id);
  let twins = ayatOf(surah).filter((other) => other !== id);
  for (let back = 0; back < MAX_PASSAGE_AYAT && id - back >= surah.firstAyah; back++) {
    twins = twins.filter((other) => folded[other - back] === folded[id - back]);
    if (twins.length === 0) return range(id - back, id);
  }
  return undefined;
}

export function nextAyahQuestion(verses: Verses, id: AyahId, random: Random): Question | undefined {
  const surah = surahOf(id);
  const passage = id + 1 < surah.firstAyah + surah.ayahCount ? unmistakablePassage(verses, id) : undefined;
  if (!passage) return undefined;

  // Whatever follows the same words anywhere else would be a second right answer.
  const followers = ayatWith(verses, itemAt(verses.folded, id)).map((twin) => Math.min(twin + 1, AYAH_COUNT - 1));
  const barred = new Set([...passage, ...followers].map((other) => openingOf(verses, other).folded));
  const candidates = neighboursOf(id, random).map((other) => openingOf(verses, other));
  const options = quranOptions(openingOf(verses, id + 1), candidates, ({ folded }) => !barred.has(folded));
  return (
    options && {
      form: 'nextAyah',
      prompt: prompts.nextAyah(surah.name),
      passage: quranPassage(passage.map((shown) => numberedAyah(verses.text, shown)).join(' ')),
      ...options,
      source: ayahSource(id + 1),
    }
  );
}

/** An ayah with a gap in place of the words from `from` up to `to`. */
export function passageWithGap(verses: Verses, id: AyahId, from: number, to: number) {
  const parts = [wordingOf(verses, id, 0, from).shown, GAP, wordingOf(verses, id, to).shown];
  return quranPassage(parts.filter(Boolean).join(' ') + ayahEnding(id));
}

/** Whether the Quran anywhere has `filling` between the words on either side of the gap. */
export function fitsGap(verses: Verses, id: AyahId, from: number, to: number, filling: string): boolean {
  const before = wordingOf(verses, id, Math.max(0, from - CONTEXT_WORDS), from);
  const after = wordingOf(verses, id, to, to + CONTEXT_WORDS);
  return ayatWith(verses, `${before.folded} ${filling} ${after.folded}`.trim()).length > 0;
}

export interface Blank {
  id: AyahId;
  side: 'start' | 'end';
  words: number;
}

export function completeAyahQuestion(verses: Verses, { id, side, words }: Blank, random: Random): Question | undefined {
  const length = wordCount(verses, id);
  if (words >= length) return undefined;

  const from = side === 'start' ? 0 : length - words;
  const sideOf = (ayah: AyahId) =>
    side === 'start' ? wordingOf(verses, ayah, 0, words) : wordingOf(verses, ayah, -words);
  const candidates = neighboursOf(id, random)
    .filter((other) => wordCount(verses, other) >= words)
    .map(sideOf);
  const options = quranOptions(
    sideOf(id),
    candidates,
    ({ folded }) => !fitsGap(verses, id, from, from + words, folded),
  );
  return (
    options && {
      form: 'completeAyah',
      prompt: prompts.completeAyah(surahOf(id).name),
      passage: passageWithGap(verses, id, from, from + words),
      ...options,
      source: ayahSource(id),
    }
  );
}

export function surahsNear({ number }: Surah, random: Random): Surah[] {
  const nearby = surahs.filter((other) => other.number !== number && Math.abs(other.number - number) <= NEARBY_SURAHS);
  return shuffled(nearby, random);
}

export function surahOfAyahQuestion(verses: Verses, id: AyahId, random: Random): Question | undefined {
  if (!isFoundInOneSurah(verses, id)) return undefined;
  const surah = surahOf(id);
  const options = optionsFor(
    surah.name,
    surahsNear(surah, random).map(({ name }) => name),
  );
  return (
    options && {
      form: 'surahOfAyah',
      prompt: prompts.surahOfAyah,
      passage: quranPassage(numberedAyah(verses.text, id)),
      ...options,
      source: ayahSource(id),
    }
  );
}
