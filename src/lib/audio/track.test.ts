import fc from 'fast-check';
import { reciter } from '@test/fakes/streams';
import { idOf } from '@/lib/quran/structure';
import { streamIdOf } from './streamSource';
import { ayahTrack, neighbour, successor, surahTrack } from './track';

const from = (surah, ayah) => ayahTrack(reciter, idOf({ surah, ayah }));

function filesFrom(first, repeat, most = Infinity) {
  const files = [];
  for (let track = first; track && files.length < most; track = successor(track, repeat)) {
    files.push(streamIdOf(track).split('/')[2]);
  }
  return files;
}

test('the whole Quran is 6,236 ayat and 112 basmalas, with none before at-Tawba', () => {
  const files = filesFrom(from(1, 1), 'off');
  expect(files).toHaveLength(6236 + 112);
  expect(new Set(files).size).toBe(6236);
  expect(files.slice(0, 2)).toEqual(['001001', '001002']);
  expect(files.at(-1)).toBe('114006');
  expect(filesFrom(from(8, 75), 'off', 2)).toEqual(['008075', '009001']);
  expect(filesFrom(from(9, 129), 'off', 3)).toEqual(['009129', '001001', '010001']);
});

test('a repeated ayah has its basmala once, and a repeated surah each time', () => {
  expect(filesFrom(from(108, 1), 'ayah', 3)).toEqual(['001001', '108001', '108001']);
  expect(filesFrom(from(108, 2), 'surah', 5)).toEqual(['108002', '108003', '001001', '108001', '108002']);
  expect(filesFrom(from(114, 6), 'surah', 2)).toEqual(['114006', '001001']);
});

test('whole surahs follow one another or repeat', () => {
  expect(filesFrom(surahTrack(reciter, 113), 'off')).toEqual(['113', '114']);
  expect(filesFrom(surahTrack(reciter, 114), 'surah', 2)).toEqual(['114', '114']);
});

test('a recording with single ayat alone still plays a surah', () => {
  expect(filesFrom(surahTrack({ ...reciter, surahFolder: undefined }, 2), 'off', 2)).toEqual(['001001', '002001']);
});

test('previous undoes next, and nothing comes before the first ayah', () => {
  fc.assert(
    fc.property(fc.nat(6234), (ayah) => {
      expect(neighbour(neighbour({ kind: 'ayah', reciter, ayah }, 1), -1).ayah).toBe(ayah);
    }),
  );
  expect(neighbour(from(1, 1), -1)).toBeUndefined();
  expect(neighbour(surahTrack(reciter, 1), -1)).toBeUndefined();
});
