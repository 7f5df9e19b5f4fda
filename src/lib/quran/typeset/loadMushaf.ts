import { readContent } from '@/lib/content/files';
import { lazyResource } from '@/lib/content/resource';
import { mushafText } from '../text';
import type { Measurements, Mushaf } from './mushaf';
import type { PrintedLines } from './printedPage';

export const measuredMushaf = lazyResource<Mushaf>(async () => {
  const [text, measurements] = await Promise.all([mushafText.load(), readContent<Measurements>('quran_widths')]);
  return { ...measurements, text };
});

export const printedLines = lazyResource(() => readContent<PrintedLines>('quran_print'));
