import type { AlertKind } from '@/lib/device/alertScheduler';
import type { Calculation } from '@/lib/prayer/prayerDay';
import type { Prayer } from '@/lib/prayer/prayers';
import { upcomingPrayers } from '@/lib/prayer/upcoming';
import { MINUTE_MS } from '@/lib/time/zone';

interface PlannedAlert {
  kind: AlertKind;
  at: number;
}

const DAYS_AHEAD = 7;
const RENEWAL_DELAY_MS = 10 * MINUTE_MS;

/** The next seven of each enabled prayer, soonest first, and then a reminder to open the app. */
export function planAlerts(calculation: Calculation, enabled: readonly Prayer[], now: number): PlannedAlert[] {
  const upcoming = upcomingPrayers(calculation, now, DAYS_AHEAD);
  const alerts = [...new Set(enabled)]
    .flatMap((kind) => upcoming.filter(({ prayer }) => prayer === kind).slice(0, DAYS_AHEAD))
    .map(({ prayer, at }) => ({ kind: prayer, at }))
    .sort((a, b) => a.at - b.at);
  const last = alerts[alerts.length - 1];
  return last ? [...alerts, { kind: 'renewal', at: last.at + RENEWAL_DELAY_MS }] : [];
}
