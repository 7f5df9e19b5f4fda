import fc from 'fast-check';
import { earlierPlaces, withPlaceMoved } from './places';

const place = (surah, ayah, pagesRead) => ({ surah, ayah, pagesRead, word: 0, updatedAt: '2027-01-06T00:00:00.000Z' });

test('no number of look-ups pushes out a place where pages were read', () => {
  const lookUp = fc.tuple(fc.integer({ min: 1, max: 286 }), fc.integer({ min: 0, max: 1 }));
  fc.assert(
    fc.property(fc.array(lookUp, { minLength: 1, maxLength: 40 }), (lookUps) => {
      const khatma = place(18, 10, 50);
      const places = lookUps.reduce(
        (saved, [ayah, pages]) => withPlaceMoved(saved, undefined, place(2, ayah, pages)),
        [khatma],
      );
      expect(earlierPlaces(places, 3)).toContainEqual(khatma);
    }),
  );
});

test('a resumed reading moves its own place and keeps its pages', () => {
  expect(withPlaceMoved([place(18, 10, 3)], { surah: 18, ayah: 10 }, place(18, 30, 2))).toEqual([place(18, 30, 5)]);
});
