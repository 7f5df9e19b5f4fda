import { StyleSheet, View } from 'react-native';
import { LocateButton } from '@/components/prayer/deviceLocation';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { PositionFailure } from '@/lib/device/positionSource';
import { common } from '@/strings/common';
import { onboardingText } from '@/strings/onboarding';
import { placeText } from '@/strings/places';
import { gap } from '@/theme/metrics';
import { Step } from './Step';

interface LocationStepProps {
  onLocated: () => void;
  onNeedsCity: (failure?: PositionFailure) => void;
  onPutOff: () => void;
}

export function LocationStep({ onLocated, onNeedsCity, onPutOff }: LocationStepProps) {
  const buttons = (
    <>
      <Button kind="plain" label={placeText.chooseCity} onPress={() => onNeedsCity()} />
      <LocateButton kind="filled" onLocated={onLocated} onFailure={onNeedsCity} />
    </>
  );
  return (
    <Step number={1} title={common.appName} onPutOff={onPutOff} footer={buttons}>
      <View style={styles.explanation}>
        <Icon name="location-outline" size={56} tone="action" />
        <Text role="heading" variant="heading" align="center">
          {onboardingText.location.title}
        </Text>
        <Text variant="reading" tone="textSecondary" align="center">
          {onboardingText.location.body}
        </Text>
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: gap[12] },
});
