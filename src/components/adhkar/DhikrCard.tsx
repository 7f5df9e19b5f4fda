import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CopyAndShare } from '@/components/ui/CopyAndShare';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Dhikr } from '@/lib/adhkar/chapters';
import { plainText } from '@/lib/adhkar/plainText';
import type { MushafText } from '@/lib/quran/words';
import { adhkarText } from '@/strings/adhkar';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';
import { DhikrText } from './DhikrText';

export const COUNTER_HEIGHT = 64;

interface DhikrCardProps {
  dhikr: Dhikr;
  mushaf: MushafText;
  count: number;
  current: boolean;
  onCount: () => void;
}

export function DhikrCard({ dhikr, mushaf, count, current, onCount }: DhikrCardProps) {
  const colors = useTheme();
  const done = count >= dhikr.target;
  const notes = [adhkarText.target(dhikr.target), adhkarText.source(dhikr.source)].join('\n');
  return (
    <Card padded testID="dhikr" aria-current={current} style={current && { borderColor: colors.current }}>
      <DhikrText parts={dhikr.parts} />
      <View style={layout.row}>
        <Text variant="caption" tone="textSecondary" style={layout.fill}>
          {notes}
        </Text>
        <CopyAndShare getText={() => `${plainText(dhikr.parts, mushaf)}\n\n${notes}`} />
      </View>
      <Touchable
        testID="dhikr-count"
        aria-label={adhkarText.counter(count, dhikr.target)}
        onPress={onCount}
        style={[styles.counter, { backgroundColor: done ? colors.successTint : colors.actionTint }]}
      >
        {done && <Icon name="checkmark-circle" tone="success" />}
        <Text variant="heading" tone={done ? 'success' : 'action'}>
          {common.outOf(count, dhikr.target)}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap[8],
    minHeight: COUNTER_HEIGHT,
    borderRadius: corner.card,
  },
});
