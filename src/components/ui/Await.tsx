import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Resource } from '@/lib/content/resource';
import { useResource } from '@/lib/content/useResource';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { gap } from '@/theme/metrics';
import { Message } from './Message';

export function Spinner() {
  return <ActivityIndicator aria-label={common.loading} color={useTheme().action} style={styles.spinner} />;
}

export function LoadFailed({ retry }: { retry: () => void }) {
  return <Message icon="alert-circle-outline" title={common.loadFailed} action={{ label: common.retry, run: retry }} />;
}

/** Draws a resource once it has loaded, with the loading and failed states before that. */
export function Await<T>({ resource, children }: { resource: Resource<T>; children: (value: T) => ReactNode }) {
  const { value, failed, retry } = useResource(resource);
  if (value !== undefined) return children(value);
  return failed ? <LoadFailed retry={retry} /> : <Spinner />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: gap[32] } });
