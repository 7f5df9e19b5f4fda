import { format } from 'date-fns-tz/format';
import type { DateKey } from './dateKey';

export const MINUTE_MS = 60_000;

// Phones accept only the names in their own zone data, which may predate a renaming.
const OLDER_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Argentina/Catamarca': 'America/Catamarca',
  'America/Argentina/Cordoba': 'America/Cordoba',
  'America/Argentina/Jujuy': 'America/Jujuy',
  'America/Argentina/Mendoza': 'America/Mendoza',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Kentucky/Louisville': 'America/Louisville',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
};

// Only the offset is asked for: date-fns-tz's zoned dates are an hour out in the device's own daylight-saving gap,
// and its getTimezoneOffset reads the moment as a wall time.
function offsetText(moment: number, zone: string): string {
  try {
    return format(moment, 'xx', { timeZone: zone });
  } catch (error) {
    const older = OLDER_NAMES[zone];
    if (!older) throw error;
    return offsetText(moment, older);
  }
}

/** Minutes by which the zone's clocks are ahead of UTC. Throws for a zone that the device does not know. */
export function zoneOffset(moment: number, zone: string): number {
  const hoursAndMinutes = Number(offsetText(moment, zone));
  return Math.trunc(hoursAndMinutes / 100) * 60 + (hoursAndMinutes % 100);
}

export function isKnownZone(zone: string): boolean {
  try {
    return zone !== '' && Number.isFinite(zoneOffset(0, zone));
  } catch {
    return false;
  }
}

const wallTime = (moment: number, zone: string) =>
  new Date(moment + zoneOffset(moment, zone) * MINUTE_MS).toISOString();

export const dateIn = (moment: number, zone: string): DateKey => wallTime(moment, zone).slice(0, 10);

/** `17:05` */
export const clockIn = (moment: number, zone: string): string => wallTime(moment, zone).slice(11, 16);

export const isSameZone = (one: string, other: string): boolean =>
  (OLDER_NAMES[one] ?? one) === (OLDER_NAMES[other] ?? other);

export const deviceZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
