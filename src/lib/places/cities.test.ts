import fc from 'fast-check';
import { searchableCities } from './cities';
import { cityAt } from './cityList';
import { largestCitiesIn, searchCities } from './citySearch';
import { placeAt } from './placeAt';

let list;
let index;
beforeAll(async () => ({ list, index } = await searchableCities.load()));

describe('search', () => {
  const found = (typed) => searchCities(index, typed).map((id) => cityAt(list, id));

  test.each([
    ['مكه', 'مكة المكرمة', 'SA'],
    ['Makkah', 'مكة المكرمة', 'SA'],
    ['mecca', 'مكة المكرمة', 'SA'],
    ['قاهرة', 'القاهرة', 'EG'],
    ['الاسكندريه', 'الإسكندرية', 'EG'],
    [' أَبُو ظَبِي ', 'أبوظبي', 'AE'],
    ['الخرطوم', 'الخرطوم', 'SD'],
    ['İstanbul', 'إسطنبول', 'TR'],
    ['sao paulo', 'ساو باولو', 'BR'],
    ['york', 'نيويورك', 'US'],
  ])('«%s» finds %s first', (typed, name, country) => {
    expect(found(typed)[0]).toMatchObject({ name, country });
  });

  test('namesakes come largest first', () => {
    expect(
      found('طرابلس')
        .map(({ country }) => country)
        .slice(0, 2),
    ).toEqual(['LY', 'LB']);
  });

  test('one letter is too little, nonsense finds nothing, and results are capped', () => {
    expect([searchCities(index, 'م'), searchCities(index, '~ !')]).toEqual([undefined, undefined]);
    expect(found('zzqq')).toEqual([]);
    expect(found('sa')).toHaveLength(200);
  });

  test('the cap hides no town whose whole name was typed', () => {
    expect(found('San')).toContainEqual(expect.objectContaining({ country: 'ML' }));
  });

  test('every city is found by the names it is shown under', () => {
    fc.assert(
      fc.property(fc.nat(list.names.length - 1), (id) =>
        [list.names[id], index.latinNames[id]].filter(Boolean).every((name) => searchCities(index, name).includes(id)),
      ),
      { numRuns: 500 },
    );
  });

  test("before anything is typed, the device's zone suggests cities", () => {
    expect(cityAt(list, largestCitiesIn(list, 'Africa/Cairo')[0]).name).toBe('القاهرة');
    expect(largestCitiesIn(list, 'UTC')).toEqual([]);
  });
});

describe('the place at a position', () => {
  test.each([
    [21.42, 39.83, 'مكة المكرمة', 'SA', 'Asia/Riyadh'],
    [51.52, -0.1, 'لندن', 'GB', 'Europe/London'],
    [26.22, 50.58, 'المنامة', 'BH', 'Asia/Bahrain'],
    [-13.83, -171.76, 'أبيا', 'WS', 'Pacific/Apia'],
    [28.9, 36.9, 'قرب تبوك', 'SA', 'Asia/Riyadh'],
  ])('%d, %d is %s, though the phone keeps Riyadh time', (lat, lon, name, country, tz) => {
    expect(placeAt(list, { lat, lon }, 'Asia/Riyadh')).toEqual({ name, country, lat, lon, tz });
  });

  test("between Strasbourg and Kehl, the phone's zone picks the side of the border", () => {
    const point = { lat: 48.575, lon: 7.79 };
    expect(placeAt(list, point, 'Europe/Paris').country).toBe('FR');
    expect(placeAt(list, point, 'Europe/Berlin').country).toBe('DE');
  });

  test('anywhere on Earth has one', () => {
    const point = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) });
    fc.assert(
      fc.property(point, (point) => /^[A-Z]{2}$/.test(placeAt(list, point, 'UTC').country)),
      { numRuns: 20 },
    );
  });
});
