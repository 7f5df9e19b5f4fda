import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Question } from '@/lib/quiz/question';
import { quizStrings } from '@/strings/quiz';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';
import { QuestionText } from './QuestionText';

interface QuestionViewProps {
  question: Question;
  chosen: number | undefined;
  onChoose: (option: number) => void;
}

export function QuestionView({ question, chosen, onChoose }: QuestionViewProps) {
  const colors = useTheme();
  const chosenLook = { backgroundColor: colors.actionTint, borderColor: colors.action };
  const plainLook = { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <>
      <View testID="question" style={layout.stack}>
        <Text role="heading" variant="heading">
          {question.prompt}
        </Text>
        {question.passage && <QuestionText {...question.passage} />}
      </View>
      <View role="radiogroup" aria-label={quizStrings.options} style={styles.options}>
        {question.options.map((option, at) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={at === chosen}
            onPress={() => onChoose(at)}
            style={[styles.option, at === chosen ? chosenLook : plainLook]}
          >
            <Icon
              name={at === chosen ? 'radio-button-on' : 'radio-button-off'}
              tone={at === chosen ? 'action' : 'textQuiet'}
            />
            <QuestionText testID="option" text={option} script={question.optionScript} style={layout.fill} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: gap[8] },
  option: {
    ...layout.row,
    gap: gap[12],
    minHeight: size.row,
    paddingHorizontal: gap[12],
    paddingVertical: gap[8],
    borderWidth: 1,
    borderRadius: corner.card,
  },
});
