import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { defaultMethod, METHOD_IDS, type MethodId } from '@/lib/prayer/methods';
import { prayerDay } from '@/lib/prayer/prayerDay';
import { changePrayerSettings, prayerSettings } from '@/lib/prayer/prayerSettings';
import type { PrayerSetup } from '@/lib/prayer/usePrayerSetup';
import { useStored } from '@/lib/storage/useStored';
import { common } from '@/strings/common';
import { clockText, methodNames, prayerText, timeNames } from '@/strings/prayer';

const PREVIEWED = ['fajr', 'isha'] as const;

/** Every method, with what it makes of today's Fajr and Isha. */
export function MethodChoices({ setup, onChosen }: { setup: PrayerSetup; onChosen: () => void }) {
  const { calculation, place, today } = setup;
  const chosen = useStored(prayerSettings, ({ method }) => method);

  function preview(method: MethodId) {
    const { times } = prayerDay({ ...calculation, method }, today);
    return common.facts(...PREVIEWED.map((name) => `${timeNames[name]} ${clockText(times[name], place.tz)}`));
  }

  function choose(method: MethodId | null) {
    changePrayerSettings({ method });
    onChosen();
  }

  return (
    <Card role="radiogroup" aria-label={prayerText.method}>
      <ChoiceRow
        title={prayerText.automatic}
        subtitle={methodNames[defaultMethod(place.country)]}
        chosen={chosen === null}
        onPress={() => choose(null)}
      />
      {METHOD_IDS.map((method) => (
        <ChoiceRow
          key={method}
          title={methodNames[method]}
          subtitle={preview(method)}
          chosen={chosen === method}
          onPress={() => choose(method)}
        />
      ))}
    </Card>
  );
}
