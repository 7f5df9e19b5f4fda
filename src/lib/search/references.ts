import { foldArabic } from '@/lib/arabic/fold';
import { idOf, isAyahRef, isPage, JUZ_COUNT, surahs, type AyahId, type Surah } from '@/lib/quran/structure';
import { surahNamed, surahsSuggestedBy } from './surahNames';

/** Somewhere to open the reader, other than an ayah. */
export interface Place {
  kind: 'surah' | 'page' | 'juz';
  number: number;
}

/** What a query names, as opposed to the words that it quotes. */
export interface Named {
  places: Place[];
  ayat: AyahId[];
  /** What there are too few of, when a number is out of range. A surah stands for its ayat. */
  exceeded?: Place['kind'] | Surah;
}

const NOTHING: Named = { places: [], ayat: [] };

const NAMED_AYAT = new Map([
  ['ايه الكرسي', '2 255'],
  ['ايه الدين', '2 282'],
]);
const NAMED_JUZ = new Map([
  ['قد سمع', 28],
  ['تبارك', 29],
  ['عم', 30],
]);

const SURAH_WORD = /^(?:ال)?سور[هت] ?/;
const PAGE = /^(?:(?:ال)?صفح[هت]|ص) (?:رقم )?(\d+)$/;
const JUZ = /^(?:(?:ال)?جز[ءوي]?ء?|ج) (?:رقم )?(.+)$/;
const AYAH_WORD = '(?:(?:ال)?ء?اي(?:ه|ات) )?(?:رقم )?';
const SURAH_THEN_AYAT = new RegExp(`^(\\d+|\\D+?) ${AYAH_WORD}(\\d+)(?: (?:الي )?(\\d+))?$`);
const AYAH_THEN_SURAH = new RegExp(`^${AYAH_WORD}(\\d+) (?:من )?(?:سور[هت] )?(\\D+)$`);

const EXISTS: Record<Place['kind'], (number: number) => boolean> = {
  surah: (number) => surahs[number - 1] !== undefined,
  page: isPage,
  juz: (number) => number >= 1 && number <= JUZ_COUNT,
};

const isNumber = (text: string) => /^\d+$/.test(text);

function place(kind: Place['kind'], number: number): Named {
  return EXISTS[kind](number) ? { ...NOTHING, places: [{ kind, number }] } : { ...NOTHING, exceeded: kind };
}

function ayatIn(name: string, first: number, last = first): Named {
  const surah = isNumber(name) ? surahs[Number(name) - 1] : surahNamed(name);
  if (!surah) return isNumber(name) ? { ...NOTHING, exceeded: 'surah' } : NOTHING;
  const ref = { surah: surah.number, ayah: first };
  if (!isAyahRef(ref)) return { ...NOTHING, exceeded: surah };
  const length = Math.max(1, Math.min(last, surah.ayahCount) - first + 1);
  return { ...NOTHING, ayat: Array.from({ length }, (_, offset) => idOf(ref) + offset) };
}

function readAyat(text: string): Named {
  const [, surah, first, last] = SURAH_THEN_AYAT.exec(text) ?? [];
  if (surah) return ayatIn(surah, Number(first), Number(last ?? first));
  const [, ayah, name] = AYAH_THEN_SURAH.exec(text) ?? [];
  return name ? ayatIn(name, Number(ayah)) : NOTHING;
}

function readPage(text: string): Named {
  const [, page] = PAGE.exec(text) ?? [];
  return page ? place('page', Number(page)) : NOTHING;
}

function readJuz(text: string): Named {
  const [, name = ''] = JUZ.exec(text) ?? [];
  const juz = isNumber(name) ? Number(name) : NAMED_JUZ.get(name);
  return juz === undefined ? NOTHING : place('juz', juz);
}

function readSurahs(text: string): Named {
  if (isNumber(text)) return place('surah', Number(text));
  return { ...NOTHING, places: surahsSuggestedBy(text).map(({ number }) => ({ kind: 'surah', number })) };
}

/** Every way to read the query as a name or a reference: «ص ٥٠» is both a page and an ayah of Surat Sad. */
export function readReferences(typed: string): Named {
  const text = foldArabic(typed).replace(/\d+/g, ' $& ').replace(/ +/g, ' ').trim();
  const afterSurahWord = text.replace(SURAH_WORD, '');
  const readings = isNumber(text)
    ? (['page', 'surah', 'juz'] as const).map((kind) => place(kind, Number(text)))
    : [
        readAyat(NAMED_AYAT.get(text.replace(/^ء?اي[هت] ?/, 'ايه ')) ?? afterSurahWord),
        readSurahs(afterSurahWord),
        readPage(text),
        readJuz(text),
      ];

  const [places, ayat] = [readings.flatMap(({ places }) => places), readings.flatMap(({ ayat }) => ayat)];
  const isValid = places.length + ayat.length > 0;
  return { places, ayat, exceeded: isValid ? undefined : readings.find(({ exceeded }) => exceeded)?.exceeded };
}
