import fc from 'fast-check';
import { find, mushaf, referenceOf, standardWords } from '@test/quranSearch';
import { wordsOf } from '@/lib/quran/words';
import { readPackageJson } from '../../../scripts/content/sources/packages';

const QUERIES_OF_EACH_KIND = 300;
const SHARE_TO_FIND = 0.98;

const mushafWords = mushaf.map(wordsOf);
const bareMushafWords = mushafWords.map((words) => words.map((word) => word.replace(/[\p{M}ـۥۦ۩]/gu, '')));
const edition = (name) => readPackageJson(`@ghoran/text/json/quran-text-${name}.json`).map((ayah) => ayah.split(' '));

/** Changes one place, chosen by `pick`, that the pattern matches. Gives nothing when there is none. */
const somewhere = (pattern, change) => (text, pick) => {
  const places = [...text.matchAll(pattern)];
  if (places.length === 0) return undefined;
  const { 0: found, index } = places[pick % places.length];
  const replacement = typeof change === 'string' ? change : change(found, Math.floor(pick / places.length));
  return text.slice(0, index) + replacement + text.slice(index + found.length);
};
const everywhere = (pattern, change) => (text) =>
  text.search(pattern) < 0 ? undefined : text.replace(pattern, change);
const oneOf = (choices) => (found, pick) => {
  const others = [...choices].filter((choice) => choice !== found);
  return others[pick % others.length];
};
const unchanged = (text) => text;

const presentationForms = Array.from({ length: 0xfef5 - 0xfe80 }, (_, at) => String.fromCharCode(0xfe80 + at));
const asPresentationForms = (text, pick) =>
  text.replace(/[ء-ي]/g, (letter) => {
    const forms = presentationForms.filter((form) => form.normalize('NFKC') === letter);
    return forms[pick % forms.length];
  });

const SLIPS = {
  'no slip': unchanged,
  'vowel marks': everywhere(/[ء-ي]/g, (letter, at) => letter + 'ًٌٍَُِّْ'[at % 8]),
  tatweel: somewhere(/[ب-ي](?=[ء-ي])/g, (letter) => `${letter}ـــ`),
  'punctuation and direction marks': (text) => `\u200f«${text.replaceAll(' ', '، \u200e')}»؟`,
  'hamzas left off': everywhere(/[أإآؤئ]/g, (letter) => letter.normalize('NFD')[0]),
  'another hamza seat': somewhere(/(?<=\S)[ءأؤئ]/g, oneOf('ءأؤئ')),
  'another hamza on an alif': somewhere(/(?<!\S)[اأإآ]/g, oneOf('اأإآ')),
  'a last hamza left out': somewhere(/ء(?!\S)/g, ''),
  'ى for ي': everywhere(/ي(?!\S)/g, 'ى'),
  'ي for ى': everywhere(/ى/g, 'ي'),
  'ا for ى': somewhere(/ى(?!\S)/g, 'ا'),
  'ه for ة': everywhere(/ة/g, 'ه'),
  'ة for ه': everywhere(/ه(?!\S)/g, 'ة'),
  'ت for ة': everywhere(/ة/g, 'ت'),
  'ة for ت': somewhere(/ت(?!\S)/g, 'ة'),
  'a long vowel left out': somewhere(/(?<=\S)[اوي]/g, ''),
  'a long vowel added': somewhere(/[ب-ه](?=[ب-ه])/g, (letter, pick) => letter + 'اوي'[pick % 3]),
  'و apart': everywhere(/(?<!\S)و(?=\S\S)/g, 'و '),
  'two words run together': somewhere(/ /g, ''),
  'all words run together': everywhere(/ /g, ''),
  'a word split': somewhere(/\S(?=\S)/g, (letter) => `${letter} `),
  'a Persian keyboard': everywhere(/[كيى]/g, (letter) => (letter === 'ك' ? 'ک' : 'ی')),
  'an Urdu keyboard': everywhere(/[كيىهة]/g, (letter) => ({ ك: 'ک', ي: 'ی', ى: 'ے', ه: 'ہ', ة: 'ۃ' })[letter]),
  'presentation forms': asPresentationForms,
};
const twoSlips = (text, pick) =>
  SLIPS['two words run together'](SLIPS['a long vowel left out'](text, pick) ?? '', pick >> 8);

/** Cuts phrases of two to five words at random, retypes them, and gives those that do not find their ayah. */
function lostQueries(ayat, retype) {
  const cuts = fc.noBias(fc.tuple(fc.nat(ayat.length - 1), fc.nat(), fc.integer({ min: 2, max: 5 }), fc.nat()));
  const queries = cuts
    .map(([id, start, length, pick]) => {
      const from = start % Math.max(1, ayat[id].length - length + 1);
      return { id, typed: retype(ayat[id].slice(from, from + length).join(' '), pick) };
    })
    .filter(({ typed }) => typed !== undefined);
  return fc
    .sample(queries, QUERIES_OF_EACH_KIND)
    .filter(({ id, typed }) => !find(typed).ayat.includes(id))
    .map(({ id, typed }) => `${referenceOf(id)} ${typed}`);
}

function expectNearlyAllFound(ayat, retype) {
  const lost = lostQueries(ayat, retype);
  expect(lost.length <= QUERIES_OF_EACH_KIND * (1 - SHARE_TO_FIND) ? [] : lost).toEqual([]);
}

describe.each([
  ['standard', standardWords],
  ['mushaf', bareMushafWords],
])('phrases in the %s spelling', (_, ayat) => {
  test.each(Object.entries({ ...SLIPS, 'two slips at once': twoSlips }))('are found with %s', (_, retype) => {
    expectNearlyAllFound(ayat, retype);
  });
});

test('يا is found joined to the next word', () => {
  const calls = standardWords.flatMap((words, id) =>
    words.flatMap((word, at) => (word === 'يا' ? [{ id, typed: `يا${words.slice(at + 1, at + 3).join(' ')}` }] : [])),
  );
  expect(calls.length).toBeGreaterThan(300);
  expect(calls.filter(({ id, typed }) => !find(typed).ayat.includes(id))).toEqual([]);
});

describe('pasted phrases are found', () => {
  test.each([
    ['this mushaf', mushafWords, unchanged],
    ['this mushaf, Unicode-normalised', mushafWords, (text) => text.normalize('NFC')],
    ['an earlier King Fahd text', edition('hafs-v13'), unchanged],
    ['a vowelled standard text', edition('tanzil-simple-min'), unchanged],
    ['a Persian text', edition('imla'), unchanged],
  ])('from %s', (_, ayat, retype) => {
    expectNearlyAllFound(ayat, retype);
  });
});
