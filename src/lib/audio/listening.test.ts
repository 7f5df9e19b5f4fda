import { isFavourite, listening, setFavourite } from './listening';

test('a favourite is kept once, with its time, apart from another type with the same id', async () => {
  await listening.load();
  const reciter = { type: 'reciter', refId: 'husary' };
  const station = { type: 'station', refId: 'husary' };
  const now = new Date('2027-01-06T07:00:00Z');
  for (const item of [reciter, reciter, station]) setFavourite(item, true, now);
  setFavourite(station, false, now);

  const { favourites } = listening.schema.parse(listening.get());
  expect(favourites).toEqual([{ ...reciter, createdAt: '2027-01-06T07:00:00.000Z' }]);
  expect(isFavourite(favourites, station)).toBe(false);
});
