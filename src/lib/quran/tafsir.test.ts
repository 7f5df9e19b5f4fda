import { idOf, surahs } from './structure';
import { surahTafsir, tafsirOf } from './tafsir';

test('every ayah has a tafsir that covers it, from al-Jalalayn only where al-Muyassar is broken', async () => {
  const fromJalalayn = [];
  for (const { number, ayahCount } of surahs) {
    const entries = await surahTafsir(number).load();
    for (let ayah = 1; ayah <= ayahCount; ayah++) {
      const id = idOf({ surah: number, ayah });
      const { first, last, source, text } = tafsirOf(entries, id);
      expect(first <= id && id <= last && !/\d/.test(text)).toBe(true);
      if (source === 'jalalayn') fromJalalayn.push(`${number}:${ayah}`);
    }
  }
  expect(fromJalalayn.join(' ')).toBe('10:1 11:1 12:1 13:1 14:1 14:2 15:1 27:1 38:1 38:2');
});
