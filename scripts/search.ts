// Answers each line of its input with a line of JSON: every hit, ranked and uncapped, and the places that it names.
import { createInterface } from 'node:readline';
import { refOf } from '@/lib/quran/structure';
import { readQuery } from '@/lib/search/query';
import { search } from '@/lib/search/search';
import { openIndex } from '@/lib/search/searchIndex';
import { readBuilt } from './content/output';

const index = openIndex(readBuilt('quran_search'));

createInterface({ input: process.stdin }).on('line', (line) => {
  const start = performance.now();
  const query = readQuery(line);
  const { ayat } = search(index, query);
  const ms = Number((performance.now() - start).toFixed(2));
  const hits = ayat.map(refOf).map(({ surah, ayah }) => `${surah}:${ayah}`);
  console.log(JSON.stringify({ hits, places: query.places, ms }));
});
