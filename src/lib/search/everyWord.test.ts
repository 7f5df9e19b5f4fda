import { find, mushaf, referenceOf, standardWords } from '@test/quranSearch';
import { wordsOf } from '@/lib/quran/words';
import { alignSpellings } from '../../../scripts/content/search/alignSpellings';

const withoutMarks = (word) => word.replace(/[\p{M}ـۥۦ۩]/gu, '');

/** The distinct words that `spell` gives, of two letters or more, that miss the place where they first occur. */
function lostWords(spell) {
  const firstPlaces = new Map();
  mushaf.forEach((_, id) =>
    spell(id).forEach((words, at) => words.forEach((word) => firstPlaces.has(word) || firstPlaces.set(word, [id, at]))),
  );
  expect(firstPlaces.size).toBeGreaterThan(14_000);
  return [...firstPlaces]
    .filter(([word]) => withoutMarks(word).length >= 2)
    .filter(([word, [id, at]]) => {
      const { ayat, hit } = find(word);
      return !ayat.includes(id) || !hit(id).words.includes(at);
    })
    .map(([word, [id]]) => `${referenceOf(id)} ${word}`);
}

test.each([
  ['the mushaf’s spelling', (id) => wordsOf(mushaf[id]).map((word) => [word])],
  ['the mushaf’s spelling without its marks', (id) => wordsOf(mushaf[id]).map((word) => [withoutMarks(word)])],
  [
    'the standard spelling',
    (id) => alignSpellings(mushaf[id], standardWords[id].join(' ')).map(({ standard }) => standard.split(' ')),
  ],
])('every distinct word in %s finds its ayah and is marked there', (_, spell) => {
  expect(lostWords(spell)).toEqual([]);
});
