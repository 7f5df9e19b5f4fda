import type { ReactNode } from 'react';
import { AwaitScreen } from '@/components/ui/AwaitScreen';
import { NotFound } from '@/components/ui/NotFound';
import { catalogue } from '@/lib/audio/catalogue';
import type { Catalogue } from '@/lib/audio/catalogueSchema';
import { common } from '@/strings/common';

/** A screen for something in the catalogue. `children` gives nothing when the address names nothing there. */
export function WithCatalogue({ children }: { children: (loaded: Catalogue) => ReactNode }) {
  return (
    <AwaitScreen title={common.tabs.listen} parent="/listen" resource={catalogue}>
      {(loaded) => children(loaded) ?? <NotFound />}
    </AwaitScreen>
  );
}
