import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { alertPermission, askToAlert } from '@/lib/alerts/alerts';
import { deviceSettingsLink } from '@/lib/device/deviceSettings';
import { alertScheduler } from '@/lib/device/notifications';
import { prayerSettings } from '@/lib/prayer/prayerSettings';
import { useStored } from '@/lib/storage/useStored';
import { alertText } from '@/strings/alerts';

const DENIED = deviceSettingsLink ? alertText.denied : alertText.deniedInBrowser;
const ALLOW = { label: alertText.allow, run: () => void askToAlert() };

/** Says what keeps alerts from arriving. Until one is switched on it stays quiet, unless `always`. */
export function AlertNotice({ always = false }: { always?: boolean }) {
  const permission = useStore(alertPermission);
  const wanted = useStored(prayerSettings, ({ alerts }) => alerts.length > 0);
  if (!wanted && !always) return null;
  return (
    <>
      {permission === 'denied' && <Banner failure text={DENIED} action={deviceSettingsLink} />}
      {permission === 'unasked' && wanted && <Banner text={alertText.unasked} action={ALLOW} />}
      {permission === 'granted' && alertScheduler.needsOpenApp && <Banner text={alertText.whileOpen} />}
    </>
  );
}
