import { rehearseOpening } from '@/lib/quran/reader/rehearse';
import { measuredMushaf } from '@/lib/quran/typeset/loadMushaf';

/** Loads the text and the reader's code ahead of a tap. If this fails, the reader tries again and says so. */
export function prepareReader(): void {
  measuredMushaf
    .load()
    .then(rehearseOpening)
    .then(() => import('@/components/reader/ReaderScreen'))
    .catch(() => undefined);
}
