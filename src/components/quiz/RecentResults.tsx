import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { quizResults } from '@/lib/quiz/quizResults';
import { useStored } from '@/lib/storage/useStored';
import { monthOf } from '@/lib/time/dateKey';
import { useToday } from '@/lib/time/useToday';
import { common } from '@/strings/common';
import { dayAndMonth } from '@/strings/dates';
import { quizStrings } from '@/strings/quiz';

const SHOWN = 5;

export function RecentResults() {
  const days = useStored(quizResults.month(monthOf(useToday())));
  const recent = Object.entries(days)
    .flatMap(([date, results]) => results.map((result) => ({ ...result, date })))
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt))
    .slice(0, SHOWN);
  if (recent.length === 0) return null;
  return (
    <Card title={quizStrings.recent}>
      {recent.map(({ id, subject, level, score, total, date }) => (
        <Row
          key={id}
          title={quizStrings.subjects[subject]}
          subtitle={common.facts(quizStrings.levels[level], dayAndMonth(date))}
          value={common.outOf(score, total)}
        />
      ))}
    </Card>
  );
}
