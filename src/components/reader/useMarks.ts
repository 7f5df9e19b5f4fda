import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Mark } from '@/components/quran/RunMarks';
import { bookmarks } from '@/lib/quran/places';
import type { Address } from '@/lib/quran/reader/address';
import { selectedAyah } from '@/lib/quran/reader/selection';
import { idOf, type AyahId } from '@/lib/quran/structure';
import { useStored } from '@/lib/storage/useStored';

const ARRIVAL_MARK_MS = 2500;

export function useMarks(arrival: Address, recitedAyah: AyahId | undefined): Mark[] {
  const selected = useStore(selectedAyah);
  const saved = useStored(bookmarks);
  const [justArrived, setJustArrived] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setJustArrived(false), ARRIVAL_MARK_MS);
    return () => clearTimeout(timer);
  }, []);

  const marks: Mark[] = [];
  if (selected !== undefined) marks.push({ ayah: selected, kind: 'selected' });
  if (recitedAyah !== undefined) marks.push({ ayah: recitedAyah, kind: 'recited' });
  if (justArrived) marks.push({ ayah: arrival.ayah, kind: 'arrived' });
  if (arrival.markedWords.length > 0) marks.push({ ayah: arrival.ayah, kind: 'matched', words: arrival.markedWords });
  for (const bookmark of saved) marks.push({ ayah: idOf(bookmark), kind: 'bookmarked' });
  return marks;
}
