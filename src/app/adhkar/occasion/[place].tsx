import { useLocalSearchParams } from 'expo-router';
import { OccasionScreen } from '@/components/adhkar/OccasionScreen';

export default function OccasionRoute() {
  return <OccasionScreen place={Number(useLocalSearchParams<{ place: string }>().place)} />;
}
