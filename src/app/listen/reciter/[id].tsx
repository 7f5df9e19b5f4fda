import { useLocalSearchParams } from 'expo-router';
import { ReciterScreen } from '@/components/listen/ReciterScreen';
import { WithCatalogue } from '@/components/listen/WithCatalogue';
import { findById } from '@/lib/audio/catalogue';

export default function ReciterRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithCatalogue>
      {({ reciters }) => {
        const reciter = findById(reciters, id);
        return reciter && <ReciterScreen reciter={reciter} reciters={reciters} />;
      }}
    </WithCatalogue>
  );
}
