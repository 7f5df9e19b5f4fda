import { readContent } from '@/lib/content/files';
import { surahs } from '@/lib/quran/structure';
import { wordsOf } from '@/lib/quran/words';
import { surahPhrases } from './phrases';

const phrasesOf = async (surah, ayah) => (await surahPhrases(surah).load())[ayah - 1];

test('the phrases of all 6,236 ayat cover their 77,430 words once each, and most have an Arabic meaning', async () => {
  const text = await readContent('quran_text');
  const ayat = [];
  for (const { number } of surahs) ayat.push(...(await surahPhrases(number).load()));
  const covered = ayat.map((phrases) =>
    phrases.flatMap(({ first, glosses }) => glosses.map((_, at) => first + at)).join(),
  );
  expect(covered).toEqual(text.map((ayah) => [...wordsOf(ayah).keys()].join()));

  const phrases = ayat.flat();
  expect(phrases.flatMap(({ glosses }) => glosses)).toHaveLength(77_430);
  expect(phrases.filter(({ meaning }) => meaning).length).toBeGreaterThan(23_000);
});

// Each is a word after the place where a source divides the ayah differently.
test.each([
  [2, 181, 4, /hear/],
  [8, 6, 5, /clear/],
  [13, 37, 11, /knowledge/],
  [15, 7, 2, /Angels/i],
  [27, 20, 6, /hoopoe/],
  [36, 22, 2, /worship/],
  [37, 130, 3, /Elijah|Ilyas/],
])('%d:%d keeps its glosses in step', async (surah, ayah, word, gloss) => {
  expect((await phrasesOf(surah, ayah)).flatMap(({ glosses }) => glosses)[word]).toMatch(gloss);
});

test.each([
  [2, 255, 'نعاس', 'slumber'],
  [55, 13, 'نعم', 'favors'],
  [72, 16, 'كثيرا', 'abundance'],
  [20, 94, 'تنتظر', 'respect'],
])('in %d:%d, «%s» explains the phrase that ends in "%s"', async (surah, ayah, meaning, gloss) => {
  const phrase = (await phrasesOf(surah, ayah)).find((found) => found.meaning?.includes(meaning));
  expect(phrase.glosses.at(-1)).toContain(gloss);
});
