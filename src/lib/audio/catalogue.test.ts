import { surahs } from '@/lib/quran/structure';
import { TIMED_FOLDERS, timedFolderOf } from '@/lib/wordByWord/timedRecordings';
import { ayahReciter, catalogue, findById, reciterOrDefault } from './catalogue';
import { listening } from './listening';
import { catalogueSource, streamIdOf } from './streamSource';

const addressOf = (track, failures) => catalogueSource.resolve(streamIdOf(track, failures));
const voices = (list) => new Set(list.map(({ name }) => name)).size;

let reciters, stations;
beforeAll(async () => ({ reciters, stations } = await catalogue.load()));

test('it has 60 reciters, 30 of them ayah by ayah, 20 radio stations and two channels', () => {
  expect(voices(reciters)).toBeGreaterThanOrEqual(60);
  expect(voices(reciters.filter(({ ayahFolder }) => ayahFolder))).toBeGreaterThanOrEqual(30);
  expect(stations.filter(({ topic }) => topic !== 'live').length).toBeGreaterThanOrEqual(20);
  expect(stations.filter(({ topic }) => topic === 'live')).toHaveLength(2);
  expect(new Set(stations.map(({ topic }) => topic)).size).toBe(5);
});

test('no two entries look alike', () => {
  expect(new Set(reciters.map(({ name, style, riwaya }) => name + style + riwaya)).size).toBe(reciters.length);
  expect(voices(stations)).toBe(stations.length);
});

test('both timed recordings are listed, and the default is one of them, in Hafs', () => {
  expect(reciters.flatMap((reciter) => timedFolderOf(reciter) ?? [])).toEqual(TIMED_FOLDERS);
  const usual = findById(reciters, listening.get().preferredReciterId);
  expect([usual.riwaya, timedFolderOf(usual)]).toEqual(['hafs', 'Alafasy_128kbps']);
});

test('every entry resolves to well-formed https addresses of its own', async () => {
  const addresses = [];
  async function expectAddress(track, pattern, failures) {
    addresses.push(await addressOf(track, failures));
    expect(addresses.at(-1)).toMatch(pattern);
  }

  for (const reciter of reciters) {
    for (const { number, firstAyah } of surahs) {
      if (reciter.surahFolder) {
        await expectAddress(
          { kind: 'surah', reciter, surah: number },
          /^https:\/\/server\d+\.mp3quran\.net(\/[\w-]+)+\/\d{3}\.mp3$/,
        );
      }
      if (reciter.ayahFolder) {
        await expectAddress(
          { kind: 'ayah', reciter, ayah: firstAyah },
          /^https:\/\/everyayah\.com\/data\/[\w-]+\/\d{3}001\.mp3$/,
        );
      }
    }
  }
  for (const station of stations) {
    const pattern = station.topic === 'live' ? /^https:\/\/[\w.-]+(\/\w+)+\.m3u8$/ : /^https:\/\/[\w.]+\/radio\/\w+$/;
    for (const failures of [0, 1]) await expectAddress({ kind: 'station', station }, pattern, failures);
  }
  expect(new Set(addresses).size).toBe(addresses.length);
});

test('an id that names nothing is refused', async () => {
  await expect(catalogueSource.resolve('surah/nobody/001')).rejects.toThrow();
  await expect(catalogueSource.resolve('ayah/qazabri/001001')).rejects.toThrow();
});

test.each([
  ['sudais', 'sudais'],
  ['husary-warsh', 'husary'],
  ['qazabri', 'alafasy'],
  ['from-another-release', 'alafasy'],
])('preferring %s, single ayat are recited by %s', (preferred, expected) => {
  expect(ayahReciter(reciters, reciterOrDefault(reciters, preferred)).id).toBe(expected);
});
