import type { ReactNode } from 'react';
import { Await } from '@/components/ui/Await';
import { NotFound } from '@/components/ui/NotFound';
import { catalogue } from '@/lib/audio/catalogue';
import type { Catalogue } from '@/lib/audio/catalogueSchema';

/** A screen for something in the catalogue. `children` gives nothing when the address names nothing there. */
export function WithCatalogue({ children }: { children: (loaded: Catalogue) => ReactNode }) {
  return <Await resource={catalogue}>{(loaded) => children(loaded) ?? <NotFound />}</Await>;
}
