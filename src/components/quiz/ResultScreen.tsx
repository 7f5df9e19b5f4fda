import type { Href } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CopyAndShare } from '@/components/ui/CopyAndShare';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { itemAt } from '@/lib/content/itemAt';
import type { Question } from '@/lib/quiz/question';
import { scoreOf } from '@/lib/quiz/round';
import { common } from '@/strings/common';
import { quizStrings } from '@/strings/quiz';
import { ReviewCard } from './ReviewCard';

interface ResultScreenProps {
  title: string;
  parent: Href;
  questions: Question[];
  answers: number[];
  onAgain: () => void;
}

export function ResultScreen({ title, parent, questions, answers, onAgain }: ResultScreenProps) {
  const score = scoreOf(questions, answers);
  return (
    <Screen
      title={title}
      parent={parent}
      actions={<CopyAndShare getText={() => quizStrings.summary(title, score, questions.length)} />}
    >
      <View role="status">
        <Text tone="textSecondary" align="center">
          {quizStrings.score}
        </Text>
        <Text testID="score" variant="display" align="center" maxFontSizeMultiplier={1}>
          {common.outOf(score, questions.length)}
        </Text>
      </View>
      {/* Away from where the last question's button was, so that a double tap cannot skip the result. */}
      <Button kind="filled" label={quizStrings.again} onPress={onAgain} />
      {questions.map((question, at) => (
        <ReviewCard key={at} number={at + 1} question={question} answer={itemAt(answers, at)} />
      ))}
    </Screen>
  );
}
