import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { onForegroundChange } from '@/lib/device/foreground';
import { showFailure } from '@/lib/notices/notices';
import { common } from '@/strings/common';
import { seal, unseal } from './envelope';
import { onContents, peek, read, write, type StoredItem } from './keyValue';

export interface EntryState<T> {
  value: T;
  loaded: boolean;
}

/** One stored value. Reading is synchronous, and gives the defaults until it has loaded. */
export interface Entry<T> {
  schema: ZodType<T>;
  store: Pick<StoreApi<EntryState<T>>, 'getState' | 'getInitialState' | 'subscribe'>;
  get(): T;
  /** Rejects if the stored value cannot be read. */
  load(): Promise<T>;
  /** Applies and saves at once. A change made before loading is replayed on the loaded value, so keep it pure. */
  update(change: (value: T) => T): void;
  /** `value` as an item for `replaceEverything`. */
  itemOf(value: T): StoredItem;
}

const unsaved = new Set<() => void>();

const saveUnsaved = () => [...unsaved].forEach((save) => save());

// The notice is long gone by the time the user has left to make room.
onForegroundChange(saveUnsaved);

function reportUnsaved(save: () => void) {
  unsaved.add(save);
  showFailure(common.saveFailed, { label: common.retry, run: saveUnsaved });
}

export function defineEntry<T>(key: string, schema: ZodType<T>, defaults: T): Entry<T> {
  const store = createStore<EntryState<T>>(() => ({ value: defaults, loaded: false }));
  const get = () => store.getState().value;
  const itemOf = (value: T) => ({ key, text: seal(value) });
  let earlyChanges: ((value: T) => T)[] = [];
  let damagedText: string | undefined;

  function adopt(text: string | null) {
    const stored = text === null ? undefined : unseal(text, schema, defaults);
    // What a later release wrote stays unread, and so is never overwritten.
    if (stored?.condition === 'newer') return;
    damagedText = stored?.condition === 'damaged' && text !== null ? text : undefined;
    const changes = earlyChanges;
    earlyChanges = [];
    store.setState({
      value: changes.reduce((value, change) => change(value), stored ? stored.value : defaults),
      loaded: true,
    });
    if (changes.length > 0) save();
  }

  async function load(): Promise<T> {
    if (store.getState().loaded) return get();
    const text = await read(key);
    if (!store.getState().loaded) adopt(text);
    if (!store.getState().loaded) throw new Error(`${key} was written by a later release`);
    return get();
  }

  function save() {
    unsaved.delete(save);
    if (!store.getState().loaded) return void load().catch(() => reportUnsaved(save));
    writeValue().catch(() => reportUnsaved(save));
  }

  async function writeValue() {
    // The damaged original is overwritten only once it has been set aside.
    if (damagedText !== undefined) await write({ key: `damaged/${key}`, text: damagedText });
    damagedText = undefined;
    await write(itemOf(get()));
  }

  function adoptIfKnown(replaced: boolean) {
    if (replaced) {
      earlyChanges = [];
      unsaved.delete(save);
    }
    const text = peek(key);
    if (text !== undefined && (replaced || !store.getState().loaded)) adopt(text);
  }

  onContents(adoptIfKnown);
  adoptIfKnown(false);

  return {
    schema,
    store,
    get,
    load,
    itemOf,
    update(change) {
      const { value, loaded } = store.getState();
      const changed = change(value);
      if (loaded && changed === value) return;
      if (!loaded) earlyChanges.push(change);
      store.setState({ value: changed });
      save();
    },
  };
}
