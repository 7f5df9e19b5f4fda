import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { CitySearch } from '@/components/prayer/CitySearch';
import { LocateFailure } from '@/components/prayer/deviceLocation';
import { useDismissKey } from '@/components/ui/useDismissKey';
import type { PositionFailure } from '@/lib/device/positionSource';
import { changePrayerSettings } from '@/lib/prayer/prayerSettings';
import { onboardingText } from '@/strings/onboarding';
import { LocationStep } from './LocationStep';
import { MethodStep } from './MethodStep';
import { Step } from './Step';

type Stage = { step: 'location' } | { step: 'city'; failure?: PositionFailure } | { step: 'method' };

function finish() {
  changePrayerSettings({ onboarded: true });
  router.dismissTo('/');
}

export function Onboarding() {
  const [stage, setStage] = useState<Stage>({ step: 'location' });
  const toLocation = () => setStage({ step: 'location' });
  const toCity = (failure?: PositionFailure) => setStage({ step: 'city', failure });
  const toMethod = () => setStage({ step: 'method' });
  useDismissKey(toLocation, useIsFocused() && stage.step !== 'location');

  if (stage.step === 'location') return <LocationStep onLocated={toMethod} onNeedsCity={toCity} onPutOff={finish} />;
  if (stage.step === 'method') return <MethodStep onBack={toLocation} onDone={finish} />;

  return (
    <Step number={2} title={onboardingText.city.title} scrolls={false} onPutOff={finish} onBack={toLocation}>
      <CitySearch onChosen={toMethod}>{stage.failure && <LocateFailure failure={stage.failure} />}</CitySearch>
    </Step>
  );
}
