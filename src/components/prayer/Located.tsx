import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { positionIsStale } from '@/lib/places/location';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { usePrayerSetup, type PrayerSetup } from '@/lib/prayer/usePrayerSetup';
import { useStored } from '@/lib/storage/useStored';
import { placeText } from '@/strings/places';

export const SET_LOCATION = { label: placeText.unset.action, run: () => router.push('/sheet/location') };

/** Says so when GPS mode is showing somewhere that the device may have left. */
function LocationNotice({ placeName }: { placeName: string }) {
  const stale = useStore(positionIsStale);
  const { locationMode, position } = useStored(prayerSettings);
  if (locationMode !== 'gps' || (position && !stale)) return null;
  const text = position ? placeText.stale(placeName) : placeText.notFollowing(placeName);
  return <Banner icon="location-outline" text={text} action={SET_LOCATION} />;
}

/** Draws what needs a location, or asks for one. */
export function Located({ children }: { children: (setup: PrayerSetup) => ReactNode }) {
  const setup = usePrayerSetup();
  if (!setup) {
    return (
      <Card>
        <Message
          icon="location-outline"
          title={placeText.unset.title}
          hint={placeText.unset.hint}
          action={SET_LOCATION}
        />
      </Card>
    );
  }
  return (
    <>
      <LocationNotice placeName={setup.place.name} />
      {children(setup)}
    </>
  );
}
