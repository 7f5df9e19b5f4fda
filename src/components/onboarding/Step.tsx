import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScrollingContent } from '@/components/ui/Screen';
import { onboardingText } from '@/strings/onboarding';
import { gap } from '@/theme/metrics';

const STEP_COUNT = 3;

interface StepProps extends Pick<
  ComponentProps<typeof Screen>,
  'title' | 'onBack' | 'scrolls' | 'footer' | 'children'
> {
  number: number;
  onPutOff?: () => void;
}

export function Step({ number, onPutOff, scrolls = true, children, ...screen }: StepProps) {
  const putOff = onPutOff && <Button kind="plain" label={onboardingText.later} onPress={onPutOff} />;
  return (
    <Screen {...screen} scrolls={false} actions={putOff}>
      <View style={styles.progress}>
        <ProgressBar label={onboardingText.progress} done={number} goal={STEP_COUNT} />
      </View>
      {scrolls ? <ScrollingContent>{children}</ScrollingContent> : children}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { ...layout.margins, paddingTop: gap[4], paddingBottom: gap[12] } });
