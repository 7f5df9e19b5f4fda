import { createStore } from 'zustand/vanilla';
import type { AyahId } from '../structure';

/** The ayah whose sheet is open, which the reader behind it marks. */
export const selectedAyah = createStore<AyahId | undefined>(() => undefined);
