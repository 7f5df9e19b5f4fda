import { useLocalSearchParams } from 'expo-router';
import { GoalSheet } from '@/components/stats/GoalSheet';

export default function GoalRoute() {
  return <GoalSheet name={useLocalSearchParams<{ kind?: string }>().kind} />;
}
