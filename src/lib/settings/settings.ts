import { PixelRatio } from 'react-native';
import { z } from 'zod';
import { defineEntry } from '@/lib/storage/entry';
import { BACKGROUND_IDS } from '@/theme/colors';

export const QURAN_FONT_PT = { min: 18, max: 40, usual: 26 } as const;
export const INTERFACE_SCALES = [0.9, 1, 1.15, 1.3] as const;

const clampFontPt = (size: number) => Math.min(QURAN_FONT_PT.max, Math.max(QURAN_FONT_PT.min, Math.round(size)));

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  backgroundId: z.enum(BACKGROUND_IDS),
  interfaceScale: z.literal(INTERFACE_SCALES),
  quranFontPt: z.int().min(QURAN_FONT_PT.min).max(QURAN_FONT_PT.max),
  printedPage: z.boolean(),
  showTafsir: z.boolean(),
  showTranslation: z.boolean(),
  haptics: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settings = defineEntry<Settings>('settings', settingsSchema, {
  theme: 'system',
  backgroundId: 'parchment',
  interfaceScale: 1,
  // Quran text ignores the system's font scale, which only picks this first size.
  quranFontPt: clampFontPt(QURAN_FONT_PT.usual * PixelRatio.getFontScale()),
  printedPage: false,
  showTafsir: false,
  showTranslation: false,
  haptics: true,
});

export const changeSettings = (changes: Partial<Settings>) =>
  settings.update((current) => ({ ...current, ...changes }));

export function setQuranFontPt(size: number): void {
  const quranFontPt = clampFontPt(size);
  settings.update((current) => (current.quranFontPt === quranFontPt ? current : { ...current, quranFontPt }));
}
