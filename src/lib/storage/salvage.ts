import { z } from 'zod';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function soundParts(schema: z.core.$ZodType, value: unknown, fallback: unknown): unknown {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.filter((item) => z.safeParse(schema.element, item).success);
  }
  if (schema instanceof z.ZodRecord && isRecord(value)) {
    const entries = Object.entries(value)
      .filter(([key]) => z.safeParse(schema.keyType, key).success)
      .map(([key, item]) => [key, salvage(schema.valueType, item, undefined)] as const);
    return Object.fromEntries(entries.filter(([, item]) => item !== undefined));
  }
  if (schema instanceof z.ZodObject && isRecord(value)) {
    const defaults = isRecord(fallback) ? fallback : {};
    const fields = Object.entries<z.core.$ZodType>(schema.shape);
    return Object.fromEntries(fields.map(([key, field]) => [key, salvage(field, value[key], defaults[key])]));
  }
  return fallback;
}

/** Keeps every field, list item and record entry that is valid. Damaged fields take their fallback. */
export function salvage<T>(schema: z.core.$ZodType<T>, value: unknown, fallback: T): T {
  const whole = z.safeParse(schema, value);
  if (whole.success) return whole.data;
  const parts = z.safeParse(schema, soundParts(schema, value, fallback));
  return parts.success ? parts.data : fallback;
}
