import fc from 'fast-check';
import { APIA, BRUSSELS, CAIRO, MAKKAH } from '@test/places';
import { calculationAt } from '@/lib/prayer/calculation';
import { PRAYERS } from '@/lib/prayer/prayers';
import { planAlerts } from './alertPlan';

const HOUR = 3_600_000;

test('an alert is at the published minute', () => {
  const [first] = planAlerts(calculationAt(MAKKAH), ['maghrib'], Date.parse('2027-02-08T12:00+03:00'));
  expect(first).toEqual({ kind: 'maghrib', at: Date.parse('2027-02-08T18:15+03:00') });
});

test('with nothing enabled there is no reminder either', () => {
  expect(planAlerts(calculationAt(MAKKAH), [], Date.UTC(2027, 0))).toEqual([]);
});

test('a plan has each enabled prayer on seven days running, none past, and ends with the reminder', () => {
  const anyMoment = fc.integer({ min: 0, max: 366 * 1440 }).map((minutes) => Date.UTC(2027, 0, 1, 0, minutes));
  const anyPlace = fc.constantFrom(MAKKAH, CAIRO, APIA, BRUSSELS);
  fc.assert(
    fc.property(anyPlace, fc.subarray([...PRAYERS], { minLength: 1 }), anyMoment, (place, enabled, now) => {
      const plan = planAlerts(calculationAt(place), enabled, now);
      expect(plan).toHaveLength(enabled.length * 7 + 1);
      expect(plan.every(({ at }, index) => at > (plan[index - 1]?.at ?? now))).toBe(true);
      expect(plan.at(-1).kind).toBe('renewal');
      for (const prayer of enabled) {
        const moments = plan.filter(({ kind }) => kind === prayer).map(({ at }) => at);
        // A day, and the few hours by which a time jumps when the one-seventh rule takes over.
        expect(moments.every((at, index) => at - (moments[index - 1] ?? now) < 28 * HOUR)).toBe(true);
      }
    }),
  );
});
