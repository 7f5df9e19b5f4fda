import { useLocalSearchParams } from 'expo-router';
import { HadithPage } from '@/components/hadith/HadithPage';

export default function HadithRoute() {
  const { path, words } = useLocalSearchParams<{ path: string[]; words?: string }>();
  return <HadithPage path={path} marked={words?.toString()} />;
}
