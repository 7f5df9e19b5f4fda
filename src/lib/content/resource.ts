/** Something loaded once, on first need. A failed load is tried again by the next call. */
export interface Resource<T> {
  load(): Promise<T>;
  /** The value, if it has loaded. */
  peek(): T | undefined;
}

export function lazyResource<T>(fetchValue: () => Promise<T>): Resource<T> {
  let value: T | undefined;
  let loading: Promise<T> | undefined;
  return {
    peek: () => value,
    load() {
      loading ??= fetchValue().then(
        (loaded) => (value = loaded),
        (error: unknown) => {
          loading = undefined;
          throw error;
        },
      );
      return loading;
    },
  };
}

/** One resource for each key. Only the `keep` most recently asked for stay in memory. */
export function resourceFamily<Key extends string | number, T>(
  fetchValue: (key: Key) => Promise<T>,
  keep: number,
): (key: Key) => Resource<T> {
  const resources = new Map<Key, Resource<T>>();
  return (key) => {
    const resource = resources.get(key) ?? lazyResource(() => fetchValue(key));
    resources.delete(key);
    resources.set(key, resource);
    const [oldest] = resources.keys();
    if (resources.size > keep && oldest !== undefined) resources.delete(oldest);
    return resource;
  };
}
