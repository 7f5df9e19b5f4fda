import { RowNumber } from '@/components/ui/RowNumber';
import { counted } from '@/lib/arabic/plural';
import type { Reciter } from '@/lib/audio/catalogueSchema';
import { surahTrack } from '@/lib/audio/track';
import type { Surah } from '@/lib/quran/structure';
import { listen } from '@/strings/listen';
import { nouns } from '@/strings/nouns';
import { FavouriteStar } from './FavouriteStar';
import { PlayableRow } from './PlayableRow';

export function SurahRow({ surah, reciter, offline }: { surah: Surah; reciter: Reciter; offline: boolean }) {
  const name = listen.surah(surah.name);
  return (
    <PlayableRow
      testID={`listen-surah-${surah.number}`}
      track={surahTrack(reciter, surah.number)}
      offline={offline}
      title={name}
      // Other readings count their ayat differently.
      subtitle={reciter.riwaya === 'hafs' ? counted(surah.ayahCount, nouns.ayah) : undefined}
      leading={<RowNumber number={surah.number} />}
      accessory={<FavouriteStar type="surah" refId={String(surah.number)} name={name} />}
    />
  );
}
