import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { prayerDay } from '@/lib/prayer/prayerDay';
import { NO_OFFSETS, shiftedTimes, TIME_NAMES } from '@/lib/prayer/prayers';
import { changePrayerSettings, MAX_OFFSET, setOffset } from '@/lib/prayer/prayerSettings';
import type { PrayerSetup } from '@/lib/prayer/usePrayerSetup';
import { clockText, prayerText, timeNames } from '@/strings/prayer';

export function OffsetsCard({ setup: { calculation, today }, title }: { setup: PrayerSetup; title?: string }) {
  const { times } = prayerDay(calculation, today);
  return (
    <Card title={title} note={prayerText.offsetsNote}>
      {TIME_NAMES.map((name) => (
        <Row
          key={name}
          testID={`offset-${name}`}
          title={timeNames[name]}
          subtitle={clockText(times[name], calculation.tz)}
          accessory={
            <Stepper
              label={prayerText.offsetOf(name)}
              value={calculation.offsets[name]}
              min={-MAX_OFFSET}
              max={MAX_OFFSET}
              format={prayerText.signedMinutes}
              onChange={(minutes) => setOffset(name, minutes)}
            />
          }
        />
      ))}
      <Button
        kind="plain"
        label={prayerText.resetOffsets}
        disabled={shiftedTimes(calculation.offsets).length === 0}
        onPress={() => changePrayerSettings({ offsets: NO_OFFSETS })}
      />
    </Card>
  );
}
