import { RADIANS_PER_DEGREE } from '@/lib/places/distance';
import type { Coordinates } from '@/lib/places/place';
import { DAY_MS } from '@/lib/time/dateKey';

const J2000 = Date.UTC(2000, 0, 1, 12);
const ACCEPTED_ERROR_MS = 15_000;
const PRECISION_MS = 500;

/** Degrees above the horizon, good to about a hundredth (Meeus, Astronomical Algorithms, chapter 25). */
function sunAltitude({ lat, lon }: Coordinates, moment: number): number {
  const days = (moment - J2000) / DAY_MS;
  const anomaly = (357.52911 + 0.98560028 * days) * RADIANS_PER_DEGREE;
  const centre = 1.9133 * Math.sin(anomaly) + 0.02 * Math.sin(2 * anomaly);
  const longitude = (280.46077 + 0.98564736 * days + centre) * RADIANS_PER_DEGREE;
  const obliquity = (23.43929 - 3.56e-7 * days) * RADIANS_PER_DEGREE;
  const declination = Math.asin(Math.sin(obliquity) * Math.sin(longitude));
  const ascension = Math.atan2(Math.cos(obliquity) * Math.sin(longitude), Math.cos(longitude));
  const hourAngle = (280.46061837 + 360.98564736629 * days + lon) * RADIANS_PER_DEGREE - ascension;
  const sine =
    Math.sin(lat * RADIANS_PER_DEGREE) * Math.sin(declination) +
    Math.cos(lat * RADIANS_PER_DEGREE) * Math.cos(declination) * Math.cos(hourAngle);
  return Math.asin(sine) / RADIANS_PER_DEGREE;
}

/** A morning or an evening: from the sun's highest moment to its lowest, before or after. */
export interface HalfDay extends Coordinates {
  noon: number;
  midnight: number;
}

/** When the sun is `depth` degrees below the horizon, or NaN if it never is. A `guess` that is right is returned as it is. */
export function sunCrossing(half: HalfDay, depth: number, guess: number): number {
  const isAbove = (moment: number) => sunAltitude(half, moment) > -depth;
  const crossesBetween = (high: number, low: number) => isAbove(high) && !isAbove(low);
  let { noon: high, midnight: low } = half;

  const margin = Math.sign(low - high) * ACCEPTED_ERROR_MS;
  if ((guess - high) * (low - guess) > 0 && crossesBetween(guess - margin, guess + margin)) return guess;
  if (!crossesBetween(high, low)) return NaN;

  while (Math.abs(low - high) > PRECISION_MS) {
    const between = (high + low) / 2;
    if (isAbove(between)) high = between;
    else low = between;
  }
  return low;
}
