import { AlertNotice } from '@/components/prayer/AlertNotice';
import { AlertToggles } from '@/components/prayer/AlertToggles';
import { Located } from '@/components/prayer/Located';
import { Screen } from '@/components/ui/Screen';
import { alertText } from '@/strings/alerts';

export default function PrayerAlertsRoute() {
  return (
    <Screen title={alertText.title} parent="/prayer">
      <Located>{() => <AlertToggles />}</Located>
      <AlertNotice always />
    </Screen>
  );
}
