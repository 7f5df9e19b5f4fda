import { monthOf, type DateKey } from '@/lib/time/dateKey';
import { LOG_PREFIX } from './dailyLog';
import { open } from './keyValue';

/** Reads all that a first screen can need: every single entry, and the logs of this month alone. */
export async function openStorage(today: DateKey): Promise<void> {
  await open((key) => !key.startsWith(LOG_PREFIX) || key.endsWith(monthOf(today)));
}
