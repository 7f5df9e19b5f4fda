import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { TimeName } from '@/lib/prayer/prayers';
import type { PrayerSetup } from '@/lib/prayer/usePrayerSetup';
import { shiftDate } from '@/lib/time/dateKey';
import { prayerText } from '@/strings/prayer';
import { AlertBell } from './AlertBell';
import { AlertNotice } from './AlertNotice';
import { DateStrip } from './DateStrip';
import { DayCard } from './DayCard';
import { LocationRow, MethodRow, OffsetsRow } from './settingRows';

const bellOf = (name: TimeName) => name !== 'sunrise' && <AlertBell prayer={name} />;

/** The prayer times screen's content. */
export function Timetable({ setup }: { setup: PrayerSetup }) {
  const [daysAhead, setDaysAhead] = useState(0);
  return (
    <>
      <DateStrip today={setup.today} chosen={daysAhead} onChoose={setDaysAhead} />
      <DayCard setup={setup} date={shiftDate(setup.today, daysAhead)} accessoryOf={bellOf} />
      {daysAhead !== 0 && <Button label={prayerText.backToToday} onPress={() => setDaysAhead(0)} />}
      <AlertNotice />
      <Banner text={prayerText.verify} />
      <Card>
        <LocationRow name={setup.place.name} />
        <MethodRow method={setup.calculation.method} />
        <OffsetsRow offsets={setup.calculation.offsets} />
      </Card>
    </>
  );
}
