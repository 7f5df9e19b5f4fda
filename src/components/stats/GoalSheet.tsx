import { NotFound } from '@/components/ui/NotFound';
import { NumberSheet } from '@/components/ui/NumberSheet';
import { useStored } from '@/lib/storage/useStored';
import { today, useToday } from '@/lib/time/useToday';
import { GOAL_KINDS, GOAL_LIMITS, goalHistory, goalsOn, setGoal } from '@/lib/tracking/goals';
import { statsText } from '@/strings/stats';

export function GoalSheet({ name }: { name?: string }) {
  const goals = goalsOn(useStored(goalHistory), useToday());
  const kind = GOAL_KINDS.find((each) => each === name);
  if (!kind) return <NotFound />;
  return (
    <NumberSheet
      title={statsText.goalOf(statsText.kinds[kind])}
      parent="/stats"
      note={statsText.goalNote}
      value={goals[kind]}
      max={GOAL_LIMITS[kind]}
      onSave={(goal) => setGoal(today(), kind, goal)}
    />
  );
}
