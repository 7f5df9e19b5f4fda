import { z } from 'zod';
import { itemAt } from '@/lib/content/itemAt';
import type { CityIndex, CityList } from '@/lib/places/cityList';
import { distanceKm } from '@/lib/places/distance';
import { placeSchema } from '@/lib/places/place';
import { arabicNameOf, CITY_NAMES_TABLE, readOwnNames, searchKeysOf } from '../sources/cityNames';
import { readCities, type GeoCity } from '../sources/geonames';
import type { Step } from '../step';

const LANDMARK_POPULATION = 200_000;
const COUNTRY_NAMES = new Intl.DisplayNames('ar', { type: 'region' });
const SHORTER_COUNTRY_NAMES: Record<string, string> = {
  AE: 'الإمارات',
  HK: 'هونغ كونغ',
  MO: 'ماكاو',
  PS: 'فلسطين',
  SA: 'السعودية',
};

const { name, lat, lon, country, tz } = placeSchema.shape;
const id = z.int().min(0);

const listSchema: z.ZodType<CityList> = z.object({
  names: z.array(name),
  lats: z.array(lat),
  lons: z.array(lon),
  populations: z.array(z.int().positive()),
  regionIds: z.array(id),
  regions: z.array(z.object({ country, countryName: z.string().regex(/[ء-ي]/), tz })),
});

const indexSchema: z.ZodType<CityIndex> = z.object({
  latinNames: z.array(z.string()),
  neighbours: z.record(z.string(), id),
  keys: z.string(),
  keyStarts: z.array(id),
});

function buildList(cities: GeoCity[], names: string[]): CityList {
  const regionKeys = cities.map((city) => `${city.country} ${city.tz}`);
  const distinctRegions = [...new Set(regionKeys)];
  // Four decimals are eleven metres.
  const rounded = (degrees: number) => Number(degrees.toFixed(4));
  return {
    names,
    lats: cities.map((city) => rounded(city.lat)),
    lons: cities.map((city) => rounded(city.lon)),
    populations: cities.map((city) => city.population),
    regionIds: regionKeys.map((key) => distinctRegions.indexOf(key)),
    regions: distinctRegions.map((key) => {
      const { country, tz } = itemAt(cities, regionKeys.indexOf(key));
      return { country, countryName: SHORTER_COUNTRY_NAMES[country] ?? COUNTRY_NAMES.of(country) ?? '', tz };
    }),
  };
}

function neighboursOfNamesakes(cities: GeoCity[]): CityIndex['neighbours'] {
  const fullName = (city: GeoCity) => `${city.country} ${city.asciiName}`;
  const uses = new Map<string, number>();
  for (const city of cities) uses.set(fullName(city), (uses.get(fullName(city)) ?? 0) + 1);

  // Largest first, so these keep their ids.
  const landmarks = cities.filter((city) => city.population >= LANDMARK_POPULATION);
  const neighbours: CityIndex['neighbours'] = {};
  cities.forEach((city, at) => {
    if (uses.get(fullName(city)) === 1 || at < landmarks.length) return;
    const distances = landmarks.map((landmark) => distanceKm(city, landmark));
    neighbours[at] = distances.indexOf(Math.min(...distances));
  });
  return neighbours;
}

function buildIndex(cities: GeoCity[], names: string[]): CityIndex {
  let keys = '';
  const keyStarts = cities.map((city, at) => {
    const start = keys.length;
    keys += searchKeysOf(city, itemAt(names, at));
    return start;
  });
  return {
    latinNames: cities.map((city, at) => (names[at] === city.asciiName ? '' : city.asciiName)),
    neighbours: neighboursOfNamesakes(cities),
    keys: `${keys} `,
    keyStarts,
  };
}

export default {
  inputs: [CITY_NAMES_TABLE],
  build(output) {
    const cities = readCities();
    const ownNames = readOwnNames(cities);
    const names = cities.map((city) => ownNames.get(city) ?? arabicNameOf(city) ?? city.asciiName);
    output.write('cities', listSchema, buildList(cities, names));
    output.write('city_index', indexSchema, buildIndex(cities, names));
    return { counts: { cities: cities.length } };
  },
} satisfies Step;
