import { IconButton } from '@/components/ui/IconButton';
import { setAlert } from '@/lib/alerts/alerts';
import type { Prayer } from '@/lib/prayer/prayers';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { useStored } from '@/lib/storage/useStored';
import { alertText } from '@/strings/alerts';

export function AlertBell({ prayer }: { prayer: Prayer }) {
  const on = useStored(prayerSettings, ({ alerts }) => alerts.includes(prayer));
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={alertText.alertFor(prayer)}
      icon={on ? 'notifications' : 'notifications-off-outline'}
      tone={on ? 'action' : 'textQuiet'}
      onPress={() => setAlert(prayer, !on)}
    />
  );
}
