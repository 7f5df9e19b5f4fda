import { Card } from '@/components/ui/Card';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { setAlert } from '@/lib/alerts/alerts';
import { PRAYERS } from '@/lib/prayer/prayers';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { useStored } from '@/lib/storage/useStored';
import { alertText } from '@/strings/alerts';
import { timeNames } from '@/strings/prayer';
import { TIME_ICONS } from './TimesList';

export function AlertToggles() {
  const enabled = useStored(prayerSettings, ({ alerts }) => alerts);
  return (
    <Card note={alertText.weekAhead}>
      {PRAYERS.map((prayer) => (
        <ToggleRow
          key={prayer}
          title={timeNames[prayer]}
          icon={TIME_ICONS[prayer]}
          on={enabled.includes(prayer)}
          onChange={(on) => setAlert(prayer, on)}
        />
      ))}
    </Card>
  );
}
