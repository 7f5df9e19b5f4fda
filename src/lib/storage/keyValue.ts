import AsyncStorage from '@react-native-async-storage/async-storage';

// Every key starts with its generation: `0/settings`. Replacing everything writes the next generation and then its
// marker, so whenever the app dies, the newest marked generation is whole.
const MARKER = 'complete';

export interface StoredItem {
  key: string;
  text: string;
}

interface Contents {
  generation: number;
  /** Every key that exists, with its text if that has been read. */
  texts: Map<string, string | undefined>;
}

let contents: Contents | undefined;
let opening: Promise<Contents> | undefined;
let lastReplacement: Promise<unknown> = Promise.resolve();
const listeners = new Set<(replaced: boolean) => void>();

const generationOf = (storedKey: string) => Number(/^(\d+)\//.exec(storedKey)?.[1] ?? NaN);
const withoutGeneration = (storedKey: string) => storedKey.slice(storedKey.indexOf('/') + 1);
const isMarker = (storedKey: string) => storedKey === `${generationOf(storedKey)}/${MARKER}`;

async function removeGenerationsBut(kept: number, storedKeys?: readonly string[]): Promise<void> {
  const stale = (storedKeys ?? (await AsyncStorage.getAllKeys())).filter(
    (key) => generationOf(key) >= 0 && generationOf(key) !== kept,
  );
  // Markers go first, so that a half-removed generation is never taken for a whole one.
  for (const keys of [stale.filter(isMarker), stale.filter((key) => !isMarker(key))]) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }
}

// Leftovers only take up room, and the next launch tries again.
const tidy = (kept: number, storedKeys?: readonly string[]) =>
  removeGenerationsBut(kept, storedKeys).catch(() => undefined);

/** With no marker it is the oldest present, so that losing the marker's row does not clear the only data there is. */
function currentGeneration(storedKeys: readonly string[]): number {
  const marked = storedKeys.filter(isMarker).map(generationOf);
  if (marked.length > 0) return Math.max(...marked);
  const present = storedKeys.map(generationOf).filter((generation) => generation >= 0);
  return present.length > 0 ? Math.min(...present) : 0;
}

async function readContents(readNow: (key: string) => boolean): Promise<Contents> {
  const storedKeys = await AsyncStorage.getAllKeys();
  const generation = currentGeneration(storedKeys);
  const current = storedKeys.filter((key) => generationOf(key) === generation);
  const texts: Contents['texts'] = new Map(current.map((key) => [withoutGeneration(key), undefined]));

  // One unreadable row fails the batch. Each entry then reads its own.
  const wanted = current.filter((key) => readNow(withoutGeneration(key)));
  const rows = wanted.length > 0 ? await AsyncStorage.multiGet(wanted).catch(() => []) : [];
  for (const [key, text] of rows) texts.set(withoutGeneration(key), text ?? undefined);

  await tidy(generation, storedKeys);
  return { generation, texts };
}

/** Opens the store, reading at once the keys that `readNow` accepts. */
export function open(readNow: (key: string) => boolean = () => false): Promise<Contents> {
  if (contents) return Promise.resolve(contents);
  opening ??= readContents(readNow)
    .then((opened) => {
      contents = opened;
      listeners.forEach((listener) => listener(false));
      return opened;
    })
    .finally(() => (opening = undefined));
  return opening;
}

/** Calls back when the store has opened, and when its contents have been replaced. */
export const onContents = (listener: (replaced: boolean) => void) => void listeners.add(listener);

/** The text under a key, `null` if there is none, or `undefined` if that is not known yet. */
export function peek(key: string): string | null | undefined {
  if (!contents) return undefined;
  return contents.texts.has(key) ? contents.texts.get(key) : null;
}

export async function read(key: string): Promise<string | null> {
  const { generation } = await open();
  const known = peek(key);
  return known === undefined ? AsyncStorage.getItem(`${generation}/${key}`) : known;
}

export async function write({ key, text }: StoredItem): Promise<void> {
  // Once open, the write is handed over before this returns, so leaving the app straight away loses nothing.
  const { generation, texts } = contents ?? (await open());
  texts.set(key, text);
  await AsyncStorage.setItem(`${generation}/${key}`, text);
}

export async function keysStartingWith(prefix: string): Promise<string[]> {
  return [...(await open()).texts.keys()].filter((key) => key.startsWith(prefix));
}

async function writeNextGeneration(items: readonly StoredItem[]): Promise<void> {
  const previous = (await open()).generation;
  const generation = previous + 1;
  try {
    await removeGenerationsBut(previous);
    // Or a half-written generation would be the oldest present.
    await AsyncStorage.setItem(`${previous}/${MARKER}`, '1');
    if (items.length > 0) await AsyncStorage.multiSet(items.map(({ key, text }) => [`${generation}/${key}`, text]));
    await AsyncStorage.setItem(`${generation}/${MARKER}`, '1');
  } catch (error) {
    await tidy(previous);
    throw error;
  }
  contents = { generation, texts: new Map(items.map(({ key, text }) => [key, text])) };
  listeners.forEach((listener) => listener(true));
  await tidy(generation);
}

/** Replaces all stored data with `items`, or rejects and changes nothing. */
export function replaceEverything(items: readonly StoredItem[]): Promise<void> {
  // One at a time, or two would fill the same generation.
  const replacement = lastReplacement.then(() => writeNextGeneration(items));
  lastReplacement = replacement.catch(() => undefined);
  return replacement;
}
