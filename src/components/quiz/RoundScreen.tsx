import type { Href } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { AwaitScreen } from '@/components/ui/AwaitScreen';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScrollingContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { lazyResource } from '@/lib/content/resource';
import type { Question } from '@/lib/quiz/question';
import { scoreOf } from '@/lib/quiz/round';
import { common } from '@/strings/common';
import { quizStrings } from '@/strings/quiz';
import { QuestionView } from './QuestionView';
import { ResultScreen } from './ResultScreen';

interface RoundScreenProps {
  title: string;
  parent: Href;
  draw: () => Promise<Question[]>;
  /** Called once, and only when every question has been answered. */
  onFinish?: (outcome: { score: number; total: number }) => void;
}

/** Ten questions, one at a time, and then the score and a review. */
export function RoundScreen({ title, parent, draw, onFinish }: RoundScreenProps) {
  const [round, setRound] = useState(() => lazyResource(draw));
  const [answers, setAnswers] = useState<number[]>([]);
  const [chosen, setChosen] = useState<number>();

  function confirm(questions: Question[]) {
    if (chosen === undefined) return;
    const given = [...answers, chosen];
    setAnswers(given);
    setChosen(undefined);
    if (given.length === questions.length) onFinish?.({ score: scoreOf(questions, given), total: questions.length });
  }

  function drawAgain() {
    setRound(lazyResource(draw));
    setAnswers([]);
  }

  function screenOf(questions: Question[]) {
    const question = questions[answers.length];
    if (!question) {
      return <ResultScreen title={title} parent={parent} questions={questions} answers={answers} onAgain={drawAgain} />;
    }
    const label = answers.length === questions.length - 1 ? quizStrings.finish : common.next;
    const footer = (
      <Button kind="filled" label={label} disabled={chosen === undefined} onPress={() => confirm(questions)} />
    );
    return (
      <Screen title={title} parent={parent} scrolls={false} footer={footer}>
        <View style={[layout.margins, layout.stack]}>
          <ProgressBar label={quizStrings.progress} done={answers.length} goal={questions.length} />
          <Text role="status" variant="caption" tone="textSecondary">
            {quizStrings.question(answers.length + 1, questions.length)}
          </Text>
        </View>
        {/* Each question starts at its top. */}
        <ScrollingContent key={answers.length}>
          <QuestionView question={question} chosen={chosen} onChoose={setChosen} />
        </ScrollingContent>
      </Screen>
    );
  }

  return (
    <AwaitScreen title={title} parent={parent} resource={round}>
      {screenOf}
    </AwaitScreen>
  );
}
