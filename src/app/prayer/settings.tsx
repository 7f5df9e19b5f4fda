import { Located } from '@/components/prayer/Located';
import { MadhabCard } from '@/components/prayer/MadhabCard';
import { OffsetsCard } from '@/components/prayer/OffsetsCard';
import { LocationRow, MethodRow } from '@/components/prayer/settingRows';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { placeText } from '@/strings/places';
import { prayerText } from '@/strings/prayer';

export default function PrayerSettingsRoute() {
  return (
    <Screen title={prayerText.settings} parent="/prayer">
      <Located>
        {(setup) => (
          <>
            <Card note={placeText.privacy}>
              <LocationRow name={setup.place.name} />
              <MethodRow method={setup.calculation.method} />
            </Card>
            <MadhabCard madhab={setup.calculation.madhab} />
            <OffsetsCard title={prayerText.offsets} setup={setup} />
          </>
        )}
      </Located>
    </Screen>
  );
}
