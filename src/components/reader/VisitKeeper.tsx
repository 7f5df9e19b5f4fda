import { useIsFocused, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { onForegroundChange } from '@/lib/device/foreground';
import { useScreenAwake } from '@/lib/device/useScreenAwake';
import type { Visit } from '@/lib/quran/reader/visit';

const SETTLED_AFTER_MS = 400;

export type OnSettled = (place: ReturnType<Visit['currentPlace']>) => void;

/** Ties a visit to the screen's life. It is a component of its own so that navigation does not redraw the text. */
export function VisitKeeper({ visit, onSettled }: { visit: Visit; onSettled: OnSettled }) {
  const focused = useIsFocused();
  const sheetIsOpen = useSegments()[0] === 'sheet';
  // Reading goes on behind the reader's own sheets.
  const [shown, setShown] = useState(true);
  if (shown !== (focused || (shown && sheetIsOpen))) setShown(!shown);

  useScreenAwake(shown);

  useEffect(() => {
    if (!shown) return undefined;
    visit.setShown(true);
    const stopWatching = onForegroundChange(visit.setShown);
    return () => {
      stopWatching();
      visit.setShown(false);
    };
  }, [visit, shown]);

  const settledAt = useRef(visit.store.getState());
  const settle = useEffectEvent(() => {
    if (settledAt.current === visit.store.getState()) return;
    settledAt.current = visit.store.getState();
    onSettled(visit.currentPlace());
  });
  useEffect(() => {
    if (!focused) return undefined;
    // The place may have moved just before a sheet opened, or behind it.
    let timer = setTimeout(settle, SETTLED_AFTER_MS);
    const stopWatching = visit.store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(settle, SETTLED_AFTER_MS);
    });
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [visit, focused]);

  return null;
}
