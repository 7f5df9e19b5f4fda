import { Stack } from 'expo-router';
import { Located, SET_LOCATION } from '@/components/prayer/Located';
import { QiblaFinder } from '@/components/qibla/QiblaFinder';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { placeText } from '@/strings/places';
import { qiblaText } from '@/strings/qibla';

// The heading is that of the device's top edge, so that edge must be the top of the screen.
const UPRIGHT = { orientation: 'portrait_up' } as const;

export default function QiblaRoute() {
  const location = <IconButton icon="location-outline" label={placeText.change} onPress={SET_LOCATION.run} />;
  return (
    <Screen title={qiblaText.title} parent="/" actions={location}>
      <Stack.Screen options={UPRIGHT} />
      <Located>{({ place }) => <QiblaFinder place={place} />}</Located>
    </Screen>
  );
}
