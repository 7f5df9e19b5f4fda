import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { Resource } from '@/lib/content/resource';
import { useResource } from '@/lib/content/useResource';
import { LoadFailed, Spinner } from './Await';
import { Screen } from './Screen';

interface AwaitScreenProps<T> {
  /** The title until the content has its own. */
  title: string;
  parent: Href;
  resource: Resource<T>;
  children: (value: T) => ReactNode;
}

/** For a screen whose very title, or existence, depends on its content. `children` draws the whole screen. */
export function AwaitScreen<T>({ title, parent, resource, children }: AwaitScreenProps<T>) {
  const { value, failed, retry } = useResource(resource);
  if (value !== undefined) return children(value);
  return (
    <Screen title={title} parent={parent}>
      {failed ? <LoadFailed retry={retry} /> : <Spinner />}
    </Screen>
  );
}
