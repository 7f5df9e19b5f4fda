import { readContent } from '@/lib/content/files';
import { lazyResource } from '@/lib/content/resource';
import { loadQuranFont } from '@/lib/device/fonts';
import type { MushafText } from './words';

/** The text arrives with its font, so that it can never be drawn in another. */
export const mushafText = lazyResource(async () => {
  const [text] = await Promise.all([readContent<MushafText>('quran_text'), loadQuranFont()]);
  return text;
});
