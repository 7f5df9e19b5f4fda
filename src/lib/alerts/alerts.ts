import { createStore } from 'zustand/vanilla';
import type { AlertPermission } from '@/lib/device/alertScheduler';
import { onForegroundChange } from '@/lib/device/foreground';
import { alertScheduler } from '@/lib/device/notifications';
import { showFailure } from '@/lib/notices/notices';
import { calculationAt, placeOf } from '@/lib/prayer/calculation';
import { PRAYERS, type Prayer } from '@/lib/prayer/prayers';
import { prayerSettings, type PrayerSettings } from '@/lib/prayer/prayerSettings';
import { alertText } from '@/strings/alerts';
import { common } from '@/strings/common';
import { planAlerts } from './alertPlan';

/** As last read, or `undefined` before that. */
export const alertPermission = createStore<AlertPermission | undefined>(() => undefined);

let queue = Promise.resolve();
let isQueued = false;

/** All that decides the alerts, or `null` when there can be none. */
function alertInputs(chosen: PrayerSettings) {
  const place = placeOf(chosen);
  return place && chosen.alerts.length > 0
    ? { calculation: calculationAt(place, chosen), enabled: chosen.alerts }
    : null;
}

async function replaceAlerts() {
  isQueued = false;
  // Loaded first, so that settings which cannot be read never cancel the alerts that exist.
  const inputs = alertInputs(await prayerSettings.load());
  const permission = await alertScheduler.permissionState();
  alertPermission.setState(permission);
  await alertScheduler.cancelAll();
  if (!inputs || permission !== 'granted') return;
  for (const { kind, at } of planAlerts(inputs.calculation, inputs.enabled, Date.now())) {
    await alertScheduler.schedule(kind, new Date(at));
  }
}

const reportFailure = (retry: () => Promise<void>) =>
  showFailure(alertText.failed, { label: common.retry, run: () => void retry() });

/** Runs follow one another, so none can duplicate another's alerts. Requests that wait share one run. */
export function rescheduleAlerts(): Promise<void> {
  if (!isQueued) queue = queue.then(replaceAlerts).catch(() => reportFailure(rescheduleAlerts));
  isQueued = true;
  return queue;
}

export async function askToAlert(): Promise<void> {
  try {
    if (alertPermission.getState() !== 'granted') await alertScheduler.requestPermission();
  } catch {
    reportFailure(askToAlert);
  }
  await rescheduleAlerts();
}

/** The choice is kept even when permission is refused, so that allowing it later is enough. */
export function setAlert(prayer: Prayer, on: boolean): void {
  prayerSettings.update((current) => ({
    ...current,
    alerts: PRAYERS.filter((each) => (each === prayer ? on : current.alerts.includes(each))),
  }));
  if (on) void askToAlert();
}

/** Schedules now, on each return to the app and on any change that moves an alert. Returns what stops it. */
export function keepAlertsScheduled(): () => void {
  void rescheduleAlerts();
  const stopWatchingForeground = onForegroundChange((inForeground) => inForeground && void rescheduleAlerts());
  const stopWatchingSettings = prayerSettings.store.subscribe(({ value }, { value: before }) => {
    if (JSON.stringify(alertInputs(value)) !== JSON.stringify(alertInputs(before))) void rescheduleAlerts();
  });
  return () => {
    stopWatchingForeground();
    stopWatchingSettings();
  };
}
