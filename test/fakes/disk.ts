// Loaded once for all launches, which keeps a launch cheap.
const KEPT_MODULES = ['zod', 'zustand', 'zustand/vanilla', 'react', 'react-native'].map((name) => [
  name,
  jest.requireActual(name),
]);

export const sealed = (data, v = 1) => JSON.stringify({ v, data });

/** Lets every started read and write finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/**
 * A store that outlives the app. Batches are not atomic, as on iOS and the web.
 * `beforeWrite`, `afterWrite` and `beforeRead` get each row's key, and may throw.
 */
export function createDisk(initial = {}) {
  const disk = { rows: new Map(Object.entries(initial)), beforeWrite() {}, afterWrite() {}, beforeRead() {}, launch };

  function change(key, text) {
    disk.beforeWrite(key);
    if (text === undefined) disk.rows.delete(key);
    else disk.rows.set(key, text);
    disk.afterWrite(key);
  }

  function read(key) {
    disk.beforeRead(key);
    return disk.rows.get(key) ?? null;
  }

  const asyncStorage = {
    getAllKeys: async () => [...disk.rows.keys()],
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: async (key, text) => change(key, text),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => change(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => change(key, undefined)),
  };

  /** Starts the app afresh on this disk, and gives the exports of the named modules of `src/lib`. */
  function launch(...modules) {
    jest.resetModules();
    for (const [name, exports] of KEPT_MODULES) jest.doMock(name, () => exports);
    jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
    return Object.assign({}, ...modules.map((name) => jest.requireActual(`@/lib/${name}`)));
  }

  return disk;
}

export function refuse() {
  throw new Error('The disk refused');
}

/** Fails the `nth` row written or removed, from 0, and with `andLater` all that follow, as when the app dies. */
export function failAt(nth, andLater = false) {
  let seen = 0;
  return () => {
    const place = seen++;
    if (place === nth || (andLater && place > nth)) refuse();
  };
}
