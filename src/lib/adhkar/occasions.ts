import { readContent } from '@/lib/content/files';
import { lazyResource } from '@/lib/content/resource';
import type { Occasion } from './chapters';

/** Hisn al-Muslim by occasion. The first occasion is the daily adhkar. */
export const occasions = lazyResource(() => readContent<Occasion[]>('adhkar'));
