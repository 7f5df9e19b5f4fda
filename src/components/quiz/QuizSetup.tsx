import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { LEVELS, SUBJECTS, type Level, type Subject } from '@/lib/quiz/question';
import { quizStrings } from '@/strings/quiz';
import { RecentResults } from './RecentResults';

const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: quizStrings.levels[value] }));

export function QuizSetup() {
  const [subject, setSubject] = useState<Subject>('quran');
  const [level, setLevel] = useState<Level>('easy');
  const start = () => router.push(`/quiz/${subject}/${level}`);
  return (
    <Screen
      title={quizStrings.title}
      parent="/learn"
      footer={<Button kind="filled" label={quizStrings.start} onPress={start} />}
    >
      <Card padded title={quizStrings.level}>
        <Segments label={quizStrings.level} options={LEVEL_OPTIONS} value={level} onChange={setLevel} />
      </Card>
      <Card
        title={quizStrings.subject}
        note={quizStrings.savedWhenFinished}
        role="radiogroup"
        aria-label={quizStrings.subject}
      >
        {SUBJECTS.map((choice) => (
          <ChoiceRow
            key={choice}
            title={quizStrings.subjects[choice]}
            chosen={choice === subject}
            onPress={() => setSubject(choice)}
          />
        ))}
      </Card>
      <RecentResults />
    </Screen>
  );
}
