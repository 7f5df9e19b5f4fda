import { DayCard } from '@/components/prayer/DayCard';
import { Located } from '@/components/prayer/Located';
import { LocationRow, MethodRow } from '@/components/prayer/settingRows';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { onboardingText } from '@/strings/onboarding';
import { Step } from './Step';

export function MethodStep({ onBack, onDone }: { onBack: () => void; onDone: () => void }) {
  const { title, body } = onboardingText.method;
  return (
    <Step
      number={3}
      title={title}
      onBack={onBack}
      footer={<Button kind="filled" label={onboardingText.start} onPress={onDone} />}
    >
      <Text variant="reading" tone="textSecondary">
        {body}
      </Text>
      <Located>
        {(setup) => (
          <>
            <Card>
              <MethodRow method={setup.calculation.method} />
              <LocationRow name={setup.place.name} />
            </Card>
            <DayCard setup={setup} date={setup.today} />
          </>
        )}
      </Located>
    </Step>
  );
}
