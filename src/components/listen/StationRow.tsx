import { router } from 'expo-router';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Station } from '@/lib/audio/catalogueSchema';
import { listen } from '@/strings/listen';
import { FavouriteStar } from './FavouriteStar';
import { PlayableRow } from './PlayableRow';

export function StationRow({ station, offline }: { station: Station; offline: boolean }) {
  const row = {
    testID: `station-${station.id}`,
    title: station.name,
    subtitle: listen.topics[station.topic],
    accessory: <FavouriteStar type="station" refId={station.id} name={station.name} />,
  };
  if (station.topic !== 'live') return <PlayableRow {...row} track={{ kind: 'station', station }} offline={offline} />;
  return (
    <Row
      {...row}
      subtitle={offline ? listen.needsConnection : row.subtitle}
      leading={<Icon name="tv-outline" size={26} tone="action" />}
      disabled={offline}
      onPress={() => router.push(`/listen/live/${station.id}`)}
    />
  );
}
