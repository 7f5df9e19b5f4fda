import { z } from 'zod';
import { COLLECTIONS } from '@/lib/hadith/collections';
import { BOOKS, SECTIONS, type Group } from '@/lib/learn/articles';
import { FORMS, WRONG_OPTIONS, type Question } from '@/lib/quiz/question';
import { AYAH_COUNT } from '@/lib/quran/structure';

const text = z.string().min(1);
const ayahId = z
  .int()
  .min(0)
  .max(AYAH_COUNT - 1);
const ayat = { first: ayahId, last: ayahId };
const ayah = z.object({ kind: z.literal('ayah'), ...ayat });
const collection = z.enum(COLLECTIONS);
const address = z.object({ collection, book: z.int().min(1), row: z.int().min(1) });

const source = z.discriminatedUnion('kind', [
  ayah,
  z.object({ kind: z.literal('hadith'), collection, number: text, address: address.optional() }),
  z.object({ kind: z.literal('book'), book: z.enum(BOOKS) }),
  z.object({ kind: z.literal('section'), section: z.enum(SECTIONS) }),
]);

const block = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['paragraph', 'heading', 'item']), text }),
  ayah,
  z.object({ kind: z.literal('dhikr'), parts: z.array(z.union([z.object({ text }), z.object(ayat)])).min(1) }),
  z.object({ kind: z.literal('sources'), sources: z.array(source).min(1) }),
]);

const article = z.object({ title: text, subtitle: text.optional(), blocks: z.array(block) });

export const sectionSchema: z.ZodType<Group[]> = z
  .array(article.extend({ slug: z.string().regex(/^[a-z-]+$/), articles: z.array(article).min(1) }))
  .min(1)
  .refine((groups) => new Set(groups.map(({ slug }) => slug)).size === groups.length, 'Two files share a name');

const script = z.enum(['quran', 'prose']);

export const bankSchema: z.ZodType<Question[]> = z.array(
  z.object({
    form: z.enum(FORMS),
    prompt: text,
    passage: z.object({ text, script }).optional(),
    options: z.array(text).length(WRONG_OPTIONS + 1),
    optionScript: script.optional(),
    correctIndex: z.int().min(0).max(WRONG_OPTIONS),
    source,
  }),
);
