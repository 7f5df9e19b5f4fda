import { router, useIsFocused } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { arabicDigits } from '@/lib/arabic/digits';
import { useScreenAwake } from '@/lib/device/useScreenAwake';
import { useLoggedDay, useStored } from '@/lib/storage/useStored';
import { useToday } from '@/lib/time/useToday';
import { tasbih } from '@/lib/tracking/tasbih';
import { tasbihCount, tasbihLog } from '@/lib/tracking/tasbihLog';
import { tasbihText } from '@/strings/tasbih';
import { ResetButton } from './ResetButton';
import { TapArea } from './TapArea';

function Figure({ label, value, testID }: { label: string; value: number; testID: string }) {
  return (
    <View style={layout.fill}>
      <Text variant="caption" tone="textSecondary" align="center">
        {label}
      </Text>
      <Text testID={testID} variant="heading" align="center">
        {arabicDigits(value)}
      </Text>
    </View>
  );
}

export function TasbihScreen() {
  const { phrase, target, totalCount } = useStored(tasbih);
  const date = useToday();
  const day = useLoggedDay(tasbihLog, date);
  const count = tasbihCount(day);
  useScreenAwake(useIsFocused());

  // Outside the scrolling part, where a slip of the thumb would turn a tap into a scroll.
  const tapArea = <TapArea phrase={phrase} count={day.counts[phrase] ?? 0} target={target} />;
  return (
    <Screen title={tasbihText.title} parent="/adhkar" footer={tapArea}>
      <Card padded>
        <View style={layout.row}>
          <Figure testID="tasbih-today" label={tasbihText.today} value={count} />
          <Figure testID="tasbih-total" label={tasbihText.total} value={totalCount} />
        </View>
        <ResetButton key={date} date={date} count={count} />
      </Card>
      <Card>
        <Row
          title={tasbihText.phrase}
          value={tasbihText.phrases[phrase]}
          onPress={() => router.push('/sheet/tasbih-phrase')}
        />
        <Row
          title={tasbihText.target}
          value={arabicDigits(target)}
          onPress={() => router.push('/sheet/tasbih-target')}
        />
      </Card>
    </Screen>
  );
}
