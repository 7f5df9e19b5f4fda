import type { DhikrPart } from '@/lib/adhkar/chapters';
import { partsOf } from '../adhkar/quranParts';
import { readTable } from '../adhkar/table';
import { tidyTitle } from '../adhkar/tidy';
import { readPackageJson } from './packages';
import { readMushafText } from './quran';

export { ADHKAR_FOLDER } from '../adhkar/table';

export interface HisnItem {
  /** Text, and Quran by reference. */
  parts: DhikrPart[];
  /** The package's own text, Quran included: for matching, never for showing. */
  typed: string;
}

export interface HisnChapter {
  title: string;
  items: HisnItem[];
}

/** Hisn al-Muslim in the package's order, so `18:1` is `[17].items[0]`. List `ADHKAR_FOLDER` in the step's inputs. */
export function readHisn(): HisnChapter[] {
  const mushaf = readMushafText();
  const passages = new Map(readTable('items').map(([id, , , quran]) => [id, quran?.split(' ')]));
  const chapters = Object.entries(readPackageJson<Record<string, { zekr: string }[]>>('azkar/azkars.json'));

  return chapters.map(([title, items], chapter) => ({
    title: tidyTitle(title),
    items: items.map(({ zekr }, item) => ({
      typed: zekr,
      parts: partsOf(zekr, passages.get(`${chapter + 1}:${item + 1}`) ?? [], mushaf),
    })),
  }));
}
