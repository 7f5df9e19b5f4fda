import { useEffect, useState } from 'react';
import type { Resource } from './resource';

interface ResourceState<T> {
  value: T | undefined;
  failed: boolean;
  retry: () => void;
}

interface Outcome<T> {
  resource: Resource<T>;
  value?: T;
  failed?: boolean;
}

/** Loads a resource. One that has already loaded is there on the first render. */
export function useResource<T>(resource: Resource<T> | undefined): ResourceState<T> {
  const [outcome, setOutcome] = useState<Outcome<T>>();
  const own = outcome?.resource === resource ? outcome : undefined;
  const value = own?.value ?? resource?.peek();
  const failed = own?.failed ?? false;
  const waiting = value === undefined && !failed;

  useEffect(() => {
    if (!resource || !waiting) return undefined;
    let wanted = true;
    resource.load().then(
      (loaded) => wanted && setOutcome({ resource, value: loaded }),
      () => wanted && setOutcome({ resource, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [resource, waiting]);

  return { value, failed, retry: () => setOutcome(undefined) };
}
