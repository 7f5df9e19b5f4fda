import { z } from 'zod';
import type { StoredItem } from '@/lib/storage/keyValue';
import { eachSection, type SectionName, type UserData } from './sections';

const APP = 'islamic-companion';
const BACKUP_VERSION = 1;

export const LARGEST_FILE_MB = 20;
// Android's store holds 6 MB, its own bookkeeping included, and cannot read back a row of 2 MB.
const LARGEST_STORE_BYTES = 5_000_000;
const LARGEST_ITEM_BYTES = 1_000_000;

export interface Backup {
  exportedAt: string;
  data: UserData;
  /** `data` as it would be stored. */
  items: StoredItem[];
}

export type Refusal =
  | { reason: 'tooLarge' | 'unreadable' | 'truncated' | 'foreign' | 'newer' | 'wouldNotFit' }
  | { reason: 'invalid'; section?: SectionName };

interface ChosenFile {
  bytes: number;
  readText(): Promise<string>;
}

const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Everything stored, as JSON in plain ASCII, which no editor's choice of code page can spoil. */
export async function writeBackup(now: Date): Promise<string> {
  const sections = await Promise.all(eachSection.map(async ([name, section]) => [name, await section.load()] as const));
  const file = { app: APP, version: BACKUP_VERSION, exportedAt: now.toISOString(), ...Object.fromEntries(sections) };
  return JSON.stringify(file).replace(/[\u007f-\uffff]/g, escaped);
}

const markSchema = z.looseObject({ app: z.literal(APP) });
const headSchema = z.object({ version: z.literal(BACKUP_VERSION), exportedAt: z.iso.datetime() });

function fitsStore(items: readonly StoredItem[]): boolean {
  const encoder = new TextEncoder();
  const sizes = items.map(({ key, text }) => encoder.encode(key + text).length);
  const total = sizes.reduce((sum, size) => sum + size, 0);
  return total <= LARGEST_STORE_BYTES && sizes.every((size) => size <= LARGEST_ITEM_BYTES);
}

function validate(json: unknown): Backup | Refusal {
  const { data: file } = markSchema.safeParse(json);
  if (!file) return { reason: 'foreign' };
  if (typeof file.version === 'number' && file.version > BACKUP_VERSION) return { reason: 'newer' };
  const { data: head } = headSchema.safeParse(file);
  if (!head) return { reason: 'invalid' };

  const data: Partial<Record<SectionName, unknown>> = {};
  for (const [name, { schema }] of eachSection) {
    const parsed = schema.safeParse(file[name]);
    if (!parsed.success) return { reason: 'invalid', section: name };
    data[name] = parsed.data;
  }

  const items = eachSection.flatMap(([name, section]) => section.itemsOf(data[name]));
  return fitsStore(items) ? { exportedAt: head.exportedAt, data: data as UserData, items } : { reason: 'wouldNotFit' };
}

const zonedTimeSchema = z.iso.datetime({ offset: true });

/** Some JSON tools rewrite times in the local zone. They are the same moments, so they go back to UTC. */
function withTimesInUtc(key: string, value: unknown): unknown {
  if (!key.endsWith('At') || typeof value !== 'string' || /T.*Z$/.test(value)) return value;
  const { data: time } = zonedTimeSchema.safeParse(value.replace(' ', 'T'));
  return time ? new Date(time).toISOString() : value;
}

function parseBackup(text: string): Backup | Refusal {
  let json: unknown;
  try {
    json = JSON.parse(text, withTimesInUtc);
  } catch {
    const wasOurs = text.includes(`"${APP}"`) || `{"app":"${APP}"`.startsWith(text);
    return { reason: wasOurs ? 'truncated' : 'foreign' };
  }
  return validate(json);
}

/** Reads and checks a file without changing anything. */
export async function readBackup(file: ChosenFile): Promise<Backup | Refusal> {
  if (file.bytes > LARGEST_FILE_MB * 1_000_000) return { reason: 'tooLarge' };
  const text = await file.readText().catch(() => undefined);
  // Trimming also removes a byte order mark.
  return text === undefined ? { reason: 'unreadable' } : parseBackup(text.trim());
}
