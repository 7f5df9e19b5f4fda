import { View } from 'react-native';
import { SourceLinks } from '@/components/learn/SourceLinks';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { itemAt } from '@/lib/content/itemAt';
import { rightAnswer, type Question } from '@/lib/quiz/question';
import { quizStrings } from '@/strings/quiz';
import { QuestionText } from './QuestionText';

export function ReviewCard({ number, question, answer }: { number: number; question: Question; answer: number }) {
  const right = answer === question.correctIndex;
  const tone = right ? 'success' : 'danger';
  return (
    <Card padded testID="review">
      <View style={layout.row}>
        <Icon name={right ? 'checkmark-circle' : 'close-circle'} size={20} tone={tone} />
        <Text role="heading" variant="label" tone={tone} style={layout.fill}>
          {right ? quizStrings.answeredRightly(number) : quizStrings.answeredWrongly(number)}
        </Text>
      </View>
      <Text variant="strong">{question.prompt}</Text>
      {question.passage && <QuestionText {...question.passage} />}
      {!right && (
        <View>
          <Text variant="caption" tone="textSecondary">
            {quizStrings.yourAnswer}
          </Text>
          <QuestionText text={itemAt(question.options, answer)} script={question.optionScript} tone="textSecondary" />
        </View>
      )}
      <View>
        <Text variant="caption" tone="textSecondary">
          {quizStrings.rightAnswer}
        </Text>
        <QuestionText
          testID="right-answer"
          text={rightAnswer(question)}
          script={question.optionScript}
          tone="success"
        />
      </View>
      <SourceLinks sources={[question.source]} />
    </Card>
  );
}
