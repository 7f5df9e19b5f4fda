import { router, useIsFocused } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { arabicDigits } from '@/lib/arabic/digits';
import { useScreenAwake } from '@/lib/device/useScreenAwake';
import { showNotice } from '@/lib/notices/notices';
import { useLoggedDay, useStored } from '@/lib/storage/useStored';
import { today, useToday } from '@/lib/time/useToday';
import { resetSession, tasbih } from '@/lib/tracking/tasbih';
import { tasbihCount, tasbihLog } from '@/lib/tracking/tasbihLog';
import { common } from '@/strings/common';
import { tasbihText } from '@/strings/tasbih';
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

const reset = () => showNotice(tasbihText.wasReset, { label: common.undo, run: resetSession(today()) });

export function TasbihScreen() {
  const { phrase, target, totalCount } = useStored(tasbih);
  const day = useLoggedDay(tasbihLog, useToday());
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
        <Button testID="tasbih-reset" icon="refresh" label={tasbihText.reset} disabled={count === 0} onPress={reset} />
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
