import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { groupedDigits } from '@/lib/arabic/digits';
import { haptics } from '@/lib/device/haptics';
import { today } from '@/lib/time/useToday';
import { countTap, roundOf, type Phrase } from '@/lib/tracking/tasbih';
import { common } from '@/strings/common';
import { tasbihText } from '@/strings/tasbih';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';

const COUNT_SHARE_OF_WINDOW = 0.1;

function tap() {
  if (countTap(today())) haptics.success();
  else haptics.step();
}

export function TapArea({ phrase, count, target }: { phrase: Phrase; count: number; target: number }) {
  const colors = useTheme();
  const { inRound, completed } = roundOf(count, target);
  const full = inRound === target;
  const fontSize = Math.round(useWindowDimensions().height * COUNT_SHARE_OF_WINDOW);
  return (
    <Touchable
      testID="tasbih-tap"
      aria-label={common.facts(tasbihText.phrases[phrase], common.outOf(inRound, target))}
      onPress={tap}
      style={[styles.area, { backgroundColor: full ? colors.successTint : colors.actionTint }]}
      pressedStyle={{ borderColor: colors.action }}
    >
      <Text variant="heading" align="center" maxFontSizeMultiplier={1.15}>
        {tasbihText.phrases[phrase]}
      </Text>
      <Text
        variant="display"
        tone={full ? 'success' : 'action'}
        align="center"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.4) }}
      >
        {groupedDigits(inRound)}
      </Text>
      <Text tone="textSecondary" align="center" maxFontSizeMultiplier={1.15}>
        {tasbihText.ofTarget(target)}
      </Text>
      <View aria-hidden style={styles.round}>
        <ProgressBar label={tasbihText.target} done={inRound} goal={target} track={colors.card} />
      </View>
      <Text variant="caption" tone="textSecondary" align="center" maxFontSizeMultiplier={1.15}>
        {completed > 0 ? tasbihText.rounds(completed) : tasbihText.tapToCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { width: '50%', alignSelf: 'center', marginVertical: gap[8] },
  area: {
    flexGrow: 1,
    marginHorizontal: size.pageMargin,
    marginVertical: gap[12],
    justifyContent: 'center',
    padding: gap[8],
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: corner.panel,
    userSelect: 'none',
  },
});
