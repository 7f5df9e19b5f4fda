import { router } from 'expo-router';
import { Row } from '@/components/ui/Row';
import type { Calculation } from '@/lib/prayer/prayerDay';
import { shiftedTimes } from '@/lib/prayer/prayers';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { useStored } from '@/lib/storage/useStored';
import { common } from '@/strings/common';
import { placeText } from '@/strings/places';
import { methodNames, prayerText, timeNames } from '@/strings/prayer';
import { SET_LOCATION } from './Located';

export function LocationRow({ name }: { name: string }) {
  const following = useStored(prayerSettings, ({ locationMode, position }) => locationMode === 'gps' && !!position);
  return (
    <Row
      icon="location-outline"
      title={placeText.title}
      subtitle={common.facts(name, following ? placeText.byDevice : placeText.byHand)}
      onPress={SET_LOCATION.run}
    />
  );
}

export function MethodRow({ method }: Pick<Calculation, 'method'>) {
  return (
    <Row
      icon="calculator-outline"
      title={prayerText.method}
      subtitle={methodNames[method]}
      onPress={() => router.push('/sheet/method')}
    />
  );
}

export function OffsetsRow({ offsets }: Pick<Calculation, 'offsets'>) {
  const shifts = shiftedTimes(offsets).map((name) => `${timeNames[name]} ${prayerText.signedMinutes(offsets[name])}`);
  return (
    <Row
      icon="options-outline"
      title={prayerText.offsets}
      subtitle={shifts.length > 0 ? common.facts(...shifts) : prayerText.noOffsets}
      onPress={() => router.push('/sheet/offsets')}
    />
  );
}
