import { afterHeading, STARTING } from './compassState';

const after = (headings, bearing) =>
  headings.reduce(
    (state, [degrees, disturbance = 0]) => afterHeading(state, { degrees, disturbance }, bearing),
    STARTING,
  );

test.each([
  [356.9, 'turnRight'],
  [357, 'aligned'],
  [7, 'aligned'],
  [7.1, 'turnLeft'],
])('facing %d° with the qibla at 2° is %s', (degrees, status) => {
  expect(after([[degrees]], 2).status).toBe(status);
});

test('crossing north turns the dial by the short way', () => {
  expect(after([[358], [3]], 90).heading).toBe(363);
  expect(after([[3], [358]], 90).heading).toBe(-2);
});

test('a disturbed compass claims no alignment until it has clearly recovered', () => {
  const statusAfter = (...disturbances) =>
    after(
      disturbances.map((disturbance) => [90, disturbance]),
      90,
    ).status;
  expect(statusAfter(0.9)).toBe('aligned');
  expect(statusAfter(1.1, 0.9)).toBe('uncalibrated');
  expect(statusAfter(1.1, 0.5)).toBe('aligned');
});
