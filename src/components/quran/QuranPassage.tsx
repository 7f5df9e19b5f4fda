import { Await } from '@/components/ui/Await';
import { Text } from '@/components/ui/Text';
import type { AyahId } from '@/lib/quran/structure';
import { mushafText } from '@/lib/quran/text';
import { numberedAyah } from '@/lib/quran/words';

/** Consecutive ayat of one surah, for screens other than the reader. */
export function QuranPassage({ first, last = first }: { first: AyahId; last?: AyahId }) {
  const ids = Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  return (
    <Await resource={mushafText}>
      {(text) => <Text variant="quran">{ids.map((id) => numberedAyah(text, id)).join(' ')}</Text>}
    </Await>
  );
}
