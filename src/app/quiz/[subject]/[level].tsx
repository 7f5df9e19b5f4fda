import { useLocalSearchParams } from 'expo-router';
import { RoundScreen } from '@/components/quiz/RoundScreen';
import { NotFound } from '@/components/ui/NotFound';
import { choiceNamed } from '@/lib/content/parameters';
import { loadQuiz } from '@/lib/quiz/loadRound';
import { LEVELS, SUBJECTS } from '@/lib/quiz/question';
import { saveQuizResult } from '@/lib/quiz/quizResults';
import { common } from '@/strings/common';
import { quizStrings } from '@/strings/quiz';

export default function QuizRoute() {
  const parameters = useLocalSearchParams();
  const subject = choiceNamed(SUBJECTS, parameters.subject);
  const level = choiceNamed(LEVELS, parameters.level);
  if (!subject || !level) return <NotFound />;
  return (
    <RoundScreen
      key={subject + level}
      title={common.facts(quizStrings.subjects[subject], quizStrings.levels[level])}
      parent="/quiz"
      draw={() => loadQuiz(subject, level)}
      onFinish={(outcome) => saveQuizResult({ subject, level, ...outcome }, new Date())}
    />
  );
}
