import { Card } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { ScrollingContent } from '@/components/ui/Screen';
import type { Catalogue, Reciter } from '@/lib/audio/catalogueSchema';
import { isFavourite, listening } from '@/lib/audio/listening';
import { surahs } from '@/lib/quran/structure';
import { useStored } from '@/lib/storage/useStored';
import { listen } from '@/strings/listen';
import { ReciterRow } from './ReciterRow';
import { StationRow } from './StationRow';
import { SurahRow } from './SurahRow';

interface FavouritesProps {
  catalogue: Catalogue;
  preferred: Reciter;
  offline: boolean;
}

export function Favourites({ catalogue, preferred, offline }: FavouritesProps) {
  const { favourites } = useStored(listening);
  const reciters = catalogue.reciters.filter(({ id }) => isFavourite(favourites, { type: 'reciter', refId: id }));
  const stations = catalogue.stations.filter(({ id }) => isFavourite(favourites, { type: 'station', refId: id }));
  const starredSurahs = surahs.filter(({ number }) => isFavourite(favourites, { type: 'surah', refId: `${number}` }));
  const { groups, surahsNote, empty } = listen.favourites;

  if (reciters.length + stations.length + starredSurahs.length === 0) return <Message icon="star-outline" {...empty} />;
  return (
    <ScrollingContent>
      {starredSurahs.length > 0 && (
        <Card title={groups.surah} note={surahsNote(preferred.name)}>
          {starredSurahs.map((surah) => (
            <SurahRow key={surah.number} surah={surah} reciter={preferred} offline={offline} />
          ))}
        </Card>
      )}
      {reciters.length > 0 && (
        <Card title={groups.reciter}>
          {reciters.map((reciter) => (
            <ReciterRow key={reciter.id} reciter={reciter} preferred={reciter === preferred} />
          ))}
        </Card>
      )}
      {stations.length > 0 && (
        <Card title={groups.station}>
          {stations.map((station) => (
            <StationRow key={station.id} station={station} offline={offline} />
          ))}
        </Card>
      )}
    </ScrollingContent>
  );
}
