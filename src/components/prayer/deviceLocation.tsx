import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { deviceSettingsLink } from '@/lib/device/deviceSettings';
import { haptics } from '@/lib/device/haptics';
import type { PositionFailure } from '@/lib/device/positionSource';
import { switchToDeviceLocation } from '@/lib/places/location';
import { placeText } from '@/strings/places';

interface LocateButtonProps extends Pick<ComponentProps<typeof Button>, 'kind'> {
  onLocated: () => void;
  onFailure: (failure: PositionFailure) => void;
}

export function LocateButton({ kind, onLocated, onFailure }: LocateButtonProps) {
  const [busy, setBusy] = useState(false);
  // A fix can take seconds. One that comes after the user has moved on must not navigate.
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  async function locate() {
    setBusy(true);
    const outcome = await switchToDeviceLocation();
    setBusy(false);
    if (!shown.current || outcome === 'overruled') return;
    if (outcome === 'located') return onLocated();
    haptics.refusal();
    onFailure(outcome);
  }

  return (
    <Button
      kind={kind}
      icon="locate"
      label={busy ? placeText.locating : placeText.useDevice}
      disabled={busy}
      onPress={() => void locate()}
    />
  );
}

export function LocateFailure({ failure }: { failure: PositionFailure }) {
  return <Banner failure text={placeText[failure]} action={failure === 'refused' ? deviceSettingsLink : undefined} />;
}
