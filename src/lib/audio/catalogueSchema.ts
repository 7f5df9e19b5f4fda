import { z } from 'zod';

const id = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const arabicName = z.string().regex(/^[ء-ْ]+( [ء-ْ]+)*$/);
// Phones refuse cleartext traffic.
const address = z.url({ protocol: /^https$/ });

/** One recording of the whole Quran. A reciter with several has an entry for each. */
const reciterSchema = z
  .object({
    id,
    name: arabicName,
    style: z.enum(['murattal', 'mujawwad', 'muallim']),
    riwaya: z.enum(['hafs', 'warsh', 'qalun', 'duri', 'shuba', 'susi', 'khalaf']),
    surahFolder: address.optional(),
    ayahFolder: address.optional(),
  })
  .refine(({ surahFolder, ayahFolder }) => surahFolder ?? ayahFolder, 'Has nothing to play')
  .refine(({ ayahFolder, riwaya }) => !ayahFolder || riwaya === 'hafs', 'Only Hafs can follow our text');

const stationSchema = z.object({
  id,
  name: arabicName,
  /** `live` is a video channel, and the others are radio. */
  topic: z.enum(['live', 'quran', 'tafsir', 'adhkar', 'lessons']),
  /** Addresses of the same stream, in the order in which they are tried. */
  mirrors: z.array(address).min(1),
});

const hasUniqueIds = (items: { id: string }[]) => new Set(items.map((item) => item.id)).size === items.length;

export const catalogueSchema = z.object({
  reciters: z.array(reciterSchema).refine(hasUniqueIds, 'Repeats an id'),
  stations: z.array(stationSchema).refine(hasUniqueIds, 'Repeats an id'),
});

export type Reciter = z.infer<typeof reciterSchema>;
export type Station = z.infer<typeof stationSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
