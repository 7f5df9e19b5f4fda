import { arabicDigits } from '@/lib/arabic/digits';

const twoDigits = (number: number) => String(number).padStart(2, '0');

/** A length of time as a player shows it: «٣:٠٥», or «١:٠٣:٠٥» from an hour on. */
export function clockTime(seconds: number): string {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return arabicDigits(`${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`);
}
