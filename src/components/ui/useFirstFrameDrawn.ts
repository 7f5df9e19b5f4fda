import { useDeferredValue } from 'react';

/** False in a component's first render only, so that what can wait does not hold up what the user came for. */
export const useFirstFrameDrawn = (): boolean => useDeferredValue(true, false);
