import { useLocalSearchParams } from 'expo-router';
import { LiveScreen } from '@/components/listen/LiveScreen';
import { WithCatalogue } from '@/components/listen/WithCatalogue';
import { findById } from '@/lib/audio/catalogue';

export default function LiveRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithCatalogue>
      {({ stations }) => {
        const station = findById(stations, id);
        return station?.topic === 'live' ? <LiveScreen station={station} /> : undefined;
      }}
    </WithCatalogue>
  );
}
