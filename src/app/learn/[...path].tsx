import { useLocalSearchParams } from 'expo-router';
import { LearnPage } from '@/components/learn/LearnPage';

export default function LearnRoute() {
  const { path } = useLocalSearchParams<{ path: string[] }>();
  return <LearnPage path={path} />;
}
