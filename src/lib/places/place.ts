import { z } from 'zod';
import { isKnownZone } from '@/lib/time/zone';

export const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

export const placeSchema = coordinatesSchema.extend({
  name: z.string().min(1).max(200),
  /** ISO 3166 code. */
  country: z.string().regex(/^[A-Z]{2}$/),
  tz: z.string().refine(isKnownZone),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

/** All that times and the qibla need of a place, so that neither has to open the city list. */
export type Place = z.infer<typeof placeSchema>;
