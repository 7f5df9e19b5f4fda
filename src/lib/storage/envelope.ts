import { z } from 'zod';
import { salvage } from './salvage';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ v: z.int().min(1), data: z.unknown() });

export const seal = (data: unknown): string => JSON.stringify({ v: STORAGE_VERSION, data });

interface Unsealed<T> {
  value: T;
  condition: 'sound' | 'damaged' | 'newer';
}

function parseEnvelope(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function unseal<T>(text: string, schema: z.ZodType<T>, fallback: T): Unsealed<T> {
  const envelope = parseEnvelope(text);
  if (!envelope) return { value: fallback, condition: 'damaged' };
  if (envelope.v > STORAGE_VERSION) return { value: fallback, condition: 'newer' };

  const whole = schema.safeParse(envelope.data);
  if (whole.success) return { value: whole.data, condition: 'sound' };
  return { value: salvage(schema, envelope.data, fallback), condition: 'damaged' };
}
