import { readFileSync } from 'node:fs';
import { catalogueSchema } from '@/lib/audio/catalogueSchema';
import type { Step } from '../step';

const FOLDER = 'content/listening';

/** A table's rows, whose cells are parted by bars. A dash is an empty cell. */
function readTable(name: string): (string | undefined)[][] {
  return readFileSync(`${FOLDER}/${name}.txt`, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split(' | ').map((cell) => (cell === '-' ? undefined : cell)));
}

const channelMirrors = (channel: string) => [
  `https://cdn-globecast.akamaized.net/live/eds/saudi_${channel}/hls_roku/index.m3u8`,
  `https://win.holol.com/live/${channel}/playlist.m3u8`,
];

const radioMirrors = (stream: string) => [
  `https://backup.qurango.net/radio/${stream}`,
  `https://qurango.net/radio/${stream}`,
];

export default {
  inputs: [FOLDER],
  build(output) {
    const catalogue = catalogueSchema.parse({
      reciters: readTable('reciters').map(([id, name, style, riwaya, bySurah, byAyah]) => ({
        id,
        name,
        style,
        riwaya,
        surahFolder: bySurah && `https://server${bySurah.replace('/', '.mp3quran.net/')}/`,
        ayahFolder: byAyah && `https://everyayah.com/data/${byAyah}/`,
      })),
      stations: readTable('stations').map(([id, name, topic, stream]) => ({
        id,
        name,
        topic,
        mirrors: stream && (topic === 'live' ? channelMirrors(stream) : radioMirrors(stream)),
      })),
    });

    output.write('listening_catalogue', catalogueSchema, catalogue);
    const reciters = new Set(catalogue.reciters.map(({ name }) => name)).size;
    return { counts: { reciters, stations: catalogue.stations.length } };
  },
} satisfies Step;
