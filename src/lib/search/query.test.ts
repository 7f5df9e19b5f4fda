import { referenceOf } from '@test/quranSearch';
import { surahs } from '@/lib/quran/structure';
import { readQuery } from './query';

const placesOf = (typed) => readQuery(typed).places.map(({ kind, number }) => `${kind} ${number}`);

test.each([
  ['الكهف', ['surah 18']],
  ['سورة كهف', ['surah 18']],
  ['سورةالكهف', ['surah 18']],
  ['ال عمران', ['surah 3']],
  ['يس', ['surah 36']],
  ['ياسين', ['surah 36']],
  ['ق', ['surah 50']],
  ['ص', ['surah 38']],
  ['العنك', ['surah 29']],
  ['الحج', ['surah 22', 'surah 15', 'surah 49']],
  ['الله', []],
  ['سورة ١٨', ['surah 18']],
  ['صفحة ٥٠', ['page 50']],
  ['ص ٥٠', ['page 50']],
  ['جزء ٣٠', ['juz 30']],
  ['جزء عم', ['juz 30']],
  ['۴۰', ['page 40', 'surah 40']],
])('«%s» names %j', (typed, places) => {
  expect(placesOf(typed)).toEqual(places);
});

test('every surah is the first answer to its name', () => {
  for (const { name, number } of surahs) expect(placesOf(`سورة ${name}`)[0]).toBe(`surah ${number}`);
});

test.each([
  ...['2:255', '٢:٢٥٥', 'البقرة ٢٥٥', 'البقره255', 'سورة البقرة آية ٢٥٥', 'الآية ٢٥٥ من سورة البقرة', 'آية الكرسي'].map(
    (typed) => [typed, ['2:255']],
  ),
  ['ص ٥٠', ['38:50']],
  ['108:2-9', ['108:2', '108:3']],
])('«%s» refers to %j', (typed, references) => {
  const { ayat, phrase } = readQuery(typed);
  expect([ayat.map(referenceOf), phrase]).toEqual([references, []]);
});

test.each([
  ['البقرة ٢٨٧', surahs[1]],
  ['115:1', 'surah'],
  ['صفحة ٦٠٥', 'page'],
  ['جزء ٠', 'juz'],
])('«%s» is out of range', (typed, exceeded) => {
  expect(readQuery(typed)).toMatchObject({ exceeded, places: [], ayat: [] });
});

test.each([
  ['one letter', 'بِ', 'tooShort'],
  ['pattern characters', '(.+)', 'tooShort'],
  ['Latin letters', 'rahman', 'latin'],
  ['2,001 characters', 'ب'.repeat(2001), 'tooLong'],
  ['2,000 characters', 'ب'.repeat(2000), undefined],
])('the problem with %s', (_, typed, problem) => {
  expect(readQuery(typed).problem).toBe(problem);
});
