import { useIsFocused } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { WithSkia } from '@/components/ui/WithSkia';
import { useScreenAwake } from '@/lib/device/useScreenAwake';
import { distanceKm } from '@/lib/places/distance';
import type { Place } from '@/lib/places/place';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { KAABA, qiblaBearing } from '@/lib/qibla/bearing';
import { useCompass } from '@/lib/qibla/useCompass';
import { useStored } from '@/lib/storage/useStored';
import { degreesText, qiblaText } from '@/strings/qibla';
import { gap } from '@/theme/metrics';
import { CurrentHeading, StatusPill } from './CompassReadout';
import { Dial, POINTER_SIZE } from './Dial';

const WIDEST_DIAL = 320;
// Nearer than this, the error of a fix, or the breadth of a city, turns the bearing by several degrees.
const UNCERTAIN_WITHIN_KM = { position: 1, city: 30 };

function NearKaabaNotice({ place }: { place: Place }) {
  const source = useStored(prayerSettings, ({ position }) => (position === place ? 'position' : 'city'));
  return distanceKm(place, KAABA) < UNCERTAIN_WITHIN_KM[source] ? <Banner text={qiblaText.nearKaaba[source]} /> : null;
}

export function QiblaFinder({ place }: { place: Place }) {
  const focused = useIsFocused();
  useScreenAwake(focused);
  const compass = useCompass(place, focused);
  const sensing = useStore(compass, ({ heading }) => heading !== undefined);
  const advice = useStore(compass, ({ status }) =>
    status === 'missing' || status === 'uncalibrated' ? status : 'hold',
  );
  const { width, height } = useWindowDimensions();
  const diameter = Math.floor(Math.min(WIDEST_DIAL, width - 2 * gap[24], height * 0.4));
  const bearing = qiblaBearing(place);

  return (
    <>
      <View style={styles.finder}>
        {sensing && (
          <View style={{ minHeight: diameter + POINTER_SIZE }}>
            <WithSkia>
              {(skia) => <Dial skia={skia} compass={compass} bearing={bearing} diameter={diameter} />}
            </WithSkia>
          </View>
        )}
        <StatusPill compass={compass} />
        <View>
          <Text variant="display" align="center" maxFontSizeMultiplier={1}>
            {degreesText(bearing, 1)}
          </Text>
          <Text variant="secondary" tone="textSecondary" align="center">
            {qiblaText.bearingFrom(place.name)}
          </Text>
          <CurrentHeading compass={compass} />
        </View>
      </View>
      <Banner failure={advice === 'uncalibrated'} text={qiblaText.advice[advice]} />
      <NearKaabaNotice place={place} />
    </>
  );
}

const styles = StyleSheet.create({
  finder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: gap[12] },
});
