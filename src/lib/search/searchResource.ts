import { readContent } from '@/lib/content/files';
import { lazyResource } from '@/lib/content/resource';
import { mushafText } from '@/lib/quran/text';
import { openIndex, type SearchData } from './searchIndex';

/** The index that finds hits, and the text that shows them. */
export const searchResource = lazyResource(async () => {
  const [data, text] = await Promise.all([readContent<SearchData>('quran_search'), mushafText.load()]);
  return { index: openIndex(data), text };
});
