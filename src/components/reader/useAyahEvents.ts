import { useEffect, useEffectEvent, useRef } from 'react';
import { bookmarks } from '@/lib/quran/places';
import { idOf, type AyahId } from '@/lib/quran/structure';

export function useOnBookmarkSet(listener: (ayah: AyahId) => void): void {
  const onSet = useEffectEvent(listener);
  useEffect(
    () =>
      bookmarks.store.subscribe(({ value: [newest, ...older] }, before) => {
        if (newest && older.length === before.value.length && older[0] === before.value[0]) onSet(idOf(newest));
      }),
    [],
  );
}

/** Follows the recitation while it stays in sight. Once the user has moved away from it, they are left in peace. */
export function useFollowRecitation(
  recited: AyahId | undefined,
  isInSight: (ayah: AyahId) => boolean,
  show: (ayah: AyahId) => void,
): void {
  const previous = useRef(recited);
  const follow = useEffectEvent((from: AyahId | undefined, to: AyahId) => {
    if (isInSight(to) || (from !== undefined && isInSight(from))) show(to);
  });
  useEffect(() => {
    if (recited !== undefined && recited !== previous.current) follow(previous.current, recited);
    previous.current = recited;
  }, [recited]);
}
