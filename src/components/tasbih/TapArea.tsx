import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { arabicDigits } from '@/lib/arabic/digits';
import { haptics } from '@/lib/device/haptics';
import { today } from '@/lib/time/useToday';
import { countTap, roundOf, type Phrase } from '@/lib/tracking/tasbih';
import { common } from '@/strings/common';
import { tasbihText } from '@/strings/tasbih';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

const SHARE_OF_WINDOW = 0.46;

function tap() {
  if (countTap(today())) haptics.success();
  else haptics.step();
}

export function TapArea({ phrase, count, target }: { phrase: Phrase; count: number; target: number }) {
  const colors = useTheme();
  const { inRound, completed } = roundOf(count, target);
  const full = inRound === target;
  const look = {
    minHeight: useWindowDimensions().height * SHARE_OF_WINDOW,
    backgroundColor: full ? colors.successTint : colors.actionTint,
  };
  return (
    <Touchable
      testID="tasbih-tap"
      aria-label={common.facts(tasbihText.phrases[phrase], common.outOf(inRound, target))}
      onPress={tap}
      style={[styles.area, look]}
      pressedStyle={{ borderColor: colors.action }}
    >
      <Text variant="heading" align="center">
        {tasbihText.phrases[phrase]}
      </Text>
      <Text variant="display" tone={full ? 'success' : 'action'} align="center" maxFontSizeMultiplier={1}>
        {arabicDigits(inRound)}
      </Text>
      <Text tone="textSecondary" align="center">
        {tasbihText.ofTarget(target)}
      </Text>
      <Text variant="caption" tone="textSecondary" align="center">
        {completed > 0 ? tasbihText.rounds(completed) : tasbihText.tapToCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: {
    justifyContent: 'center',
    padding: gap[12],
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: corner.panel,
    userSelect: 'none',
  },
});
