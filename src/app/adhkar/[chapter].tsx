import { useLocalSearchParams } from 'expo-router';
import { ChapterScreen } from '@/components/adhkar/ChapterScreen';

export default function ChapterRoute() {
  const { chapter, dhikr } = useLocalSearchParams<{ chapter: string; dhikr?: string }>();
  return <ChapterScreen number={chapter} dhikr={dhikr} />;
}
