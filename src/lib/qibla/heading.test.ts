import fc from 'fast-check';
import { readingInCairo } from '@test/fakes/expoSensors';
import { CAIRO } from '@test/places';
import { qiblaBearing, turnBetween } from './bearing';
import { earthFieldAt, headingOf } from './heading';

const earth = earthFieldAt(CAIRO, Date.UTC(2027, 0));

test.each([
  ['Cairo', CAIRO, 136.1],
  ['London', { lat: 51.5074, lon: -0.1278 }, 119],
  ['New York', { lat: 40.7128, lon: -74.0059 }, 58.5],
  ['Jakarta', { lat: -6.2088, lon: 106.8456 }, 295.2],
])('the qibla from %s', (_, point, bearing) => {
  expect(qiblaBearing(point)).toBeCloseTo(bearing, 1);
});

test('the heading is from true north, and no tilt changes it', () => {
  const tilt = fc.integer({ min: -55, max: 55 });
  fc.assert(
    fc.property(fc.record({ heading: fc.nat(359), pitch: tilt, roll: tilt }), (pose) => {
      const { degrees, disturbance } = headingOf(readingInCairo(pose), earth);
      expect(Math.abs(turnBetween(pose.heading, degrees))).toBeLessThan(0.5);
      expect(disturbance).toBeLessThan(0.2);
    }),
  );
});

test.each([30, 75, 90])('a phone raised by %i° still faces the same way', (pitch) => {
  expect(headingOf(readingInCairo({ heading: 136, pitch }), earth).degrees).toBeCloseTo(136, 0);
});

test.each([
  ['too strong', { x: 0, y: 45, z: -45 }],
  ['too flat', { x: 0, y: 43, z: -10 }],
  ['absent, as before iOS has calibrated', { x: 0, y: 0, z: 0 }],
])('a field that is %s is not trusted', (_, field) => {
  expect(headingOf({ field, up: { x: 0, y: 0, z: 1 } }, earth).disturbance).toBeGreaterThan(1);
});

test.each([1970, 2040])('the magnetic model answers in %i too', (year) => {
  expect(earthFieldAt(CAIRO, Date.UTC(year, 0)).declination).toBeCloseTo(5, 0);
});
