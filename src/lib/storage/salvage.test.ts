import fc from 'fast-check';
import { z } from 'zod';
import { salvage } from './salvage';

const days = z.record(z.iso.date(), z.object({ pages: z.array(z.int().max(604)), ayat: z.int() }));
const schema = z.object({ size: z.int(), days });
const fallback = { size: 26, days: {} };

test('one bad page costs neither its day nor the other days', () => {
  const stored = {
    size: 'large',
    days: {
      '2027-01-05': { pages: [1, 700, 3], ayat: 9 },
      '2027-01-06': { pages: [4], ayat: null },
      '2027-02-30': { pages: [5], ayat: 2 },
    },
  };
  expect(salvage(schema, stored, fallback)).toEqual({ size: 26, days: { '2027-01-05': { pages: [1, 3], ayat: 9 } } });
});

test('whatever was stored, the result is valid', () => {
  const day = fc.record({ pages: fc.oneof(fc.jsonValue(), fc.array(fc.integer())), ayat: fc.jsonValue() });
  const nearlyValid = fc.record({ size: fc.jsonValue(), days: fc.dictionary(fc.constantFrom('2027-01-05', 'x'), day) });
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), nearlyValid), (stored) => {
      schema.parse(salvage(schema, stored, fallback));
    }),
  );
});
