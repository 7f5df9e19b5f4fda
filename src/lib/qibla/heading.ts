import { model } from 'geomagnetism';
import type { CompassReading, SensorReading, Vector } from '@/lib/device/compassSource';
import { RADIANS_PER_DEGREE } from '@/lib/places/distance';
import type { Coordinates } from '@/lib/places/place';
import { withinCircle } from './bearing';

/** Degrees and microtesla. */
interface EarthField {
  declination: number;
  dip: number;
  strength: number;
}

export interface Heading {
  /** Clockwise from true north. */
  degrees: number;
  /** How far the measured field is from the Earth's, where 1 is the most that can be trusted. */
  disturbance: number;
}

// The library throws outside these dates. The nearer end is used instead, as the field drifts slowly.
const MODEL_DATES = { first: Date.UTC(2025, 0), last: Date.UTC(2029, 10) };
const TOLERATED_STRENGTH_SHARE = 0.2;
const TOLERATED_DIP_DEGREES = 10;
const UPRIGHT_FROM = Math.sin(60 * RADIANS_PER_DEGREE);

/** By the World Magnetic Model 2025. */
export function earthFieldAt({ lat, lon }: Coordinates, now: number): EarthField {
  const date = new Date(Math.min(MODEL_DATES.last, Math.max(MODEL_DATES.first, now)));
  const { decl, incl, f: nanotesla } = model(date).point([lat, lon]);
  return { declination: decl, dip: incl, strength: nanotesla / 1000 };
}

const length = ({ x, y, z }: Vector) => Math.hypot(x, y, z);
const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;
const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});
const degreesOf = (y: number, x: number) => Math.atan2(y, x) / RADIANS_PER_DEGREE;

function magneticHeadingOf({ field, up }: SensorReading): number {
  const east = cross(field, up);
  const north = cross(up, east);
  // The top of an upright phone points at the sky, so its back is what faces ahead.
  const ahead = up.y > UPRIGHT_FROM * length(up) ? { x: 0, y: 0, z: -1 } : { x: 0, y: 1, z: 0 };
  return degreesOf(dot(ahead, east) * length(up), dot(ahead, north));
}

function disturbanceOf({ field, up }: SensorReading, earth: EarthField): number {
  const dip = degreesOf(-dot(field, up), length(cross(field, up)));
  return Math.max(
    Math.abs(length(field) / earth.strength - 1) / TOLERATED_STRENGTH_SHARE,
    Math.abs(dip - earth.dip) / TOLERATED_DIP_DEGREES,
  );
}

/** Where the phone points, whatever its tilt. */
export function headingOf(reading: CompassReading, earth: EarthField): Heading {
  const measured = 'field' in reading;
  return {
    degrees: withinCircle((measured ? magneticHeadingOf(reading) : reading.magneticHeading) + earth.declination),
    disturbance: measured ? disturbanceOf(reading, earth) : 0,
  };
}
