import { Coordinates as AdhanCoordinates, Qibla } from 'adhan';
import type { Coordinates } from '@/lib/places/place';

export const KAABA: Coordinates = { lat: 21.4225, lon: 39.8262 };

/** The great-circle bearing, in degrees clockwise from true north. */
export const qiblaBearing = ({ lat, lon }: Coordinates): number => Qibla(new AdhanCoordinates(lat, lon));

export const withinCircle = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The shorter way round, from −180 to 180. Clockwise is positive. */
export const turnBetween = (from: number, to: number): number => withinCircle(to - from + 180) - 180;
