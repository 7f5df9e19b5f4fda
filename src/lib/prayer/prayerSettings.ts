import { z } from 'zod';
import { placeSchema } from '@/lib/places/place';
import { defineEntry } from '@/lib/storage/entry';
import { MADHABS, METHOD_IDS } from './methods';
import { byTimeName, NO_OFFSETS, PRAYERS, type TimeName } from './prayers';

export const MAX_OFFSET = 30;

const prayerSettingsSchema = z.object({
  /** Onboarding was finished or put off. */
  onboarded: z.boolean(),
  locationMode: z.enum(['gps', 'manual']),
  /** The city chosen by hand. GPS mode falls back to it. */
  city: placeSchema.nullable(),
  /** Where the device last found itself. */
  position: placeSchema.nullable(),
  /** `null` follows the place's country, here and for the madhab. */
  method: z.enum(METHOD_IDS).nullable(),
  madhab: z.enum(MADHABS).nullable(),
  offsets: z.object(byTimeName(() => z.int().min(-MAX_OFFSET).max(MAX_OFFSET))),
  alerts: z.array(z.enum(PRAYERS)).max(PRAYERS.length),
});

export type PrayerSettings = z.infer<typeof prayerSettingsSchema>;

export const prayerSettings = defineEntry<PrayerSettings>('prayer', prayerSettingsSchema, {
  onboarded: false,
  locationMode: 'manual',
  city: null,
  position: null,
  method: null,
  madhab: null,
  offsets: NO_OFFSETS,
  alerts: [],
});

export const changePrayerSettings = (changes: Partial<PrayerSettings>) =>
  prayerSettings.update((current) => ({ ...current, ...changes }));

export const setOffset = (name: TimeName, minutes: number) =>
  prayerSettings.update((current) => ({ ...current, offsets: { ...current.offsets, [name]: minutes } }));
