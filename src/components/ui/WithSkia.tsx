import type * as Skia from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { lazyResource } from '@/lib/content/resource';
import { loadSkiaEngine } from '@/lib/device/skiaEngine';
import { Await } from './Await';

export type SkiaModule = typeof Skia;

// The only import of Skia. With a second one, the web build would move it to a shared chunk that loads at launch.
const skia = lazyResource<SkiaModule>(async () => {
  await loadSkiaEngine();
  return import('@shopify/react-native-skia');
});

/** Loads Skia when first shown and hands it to a drawing: `{({ Canvas, Circle }) => <Canvas>…</Canvas>}`. */
export function WithSkia({ children }: { children: (skia: SkiaModule) => ReactNode }) {
  return <Await resource={skia}>{children}</Await>;
}
