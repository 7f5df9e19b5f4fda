import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { ALIAS_MARK, cityKey, keysOfName } from '@/lib/places/citySearch';
import type { GeoCity } from './geonames';

export const CITY_NAMES_TABLE = 'content/city-names.tsv';

// Cities this large are known by several Latin names, such as Makkah and Mecca.
const WELL_KNOWN_POPULATION = 500_000;
const ARABIC_LETTERS_ONLY = /^[ء-غف-ي ]+$/;

const rowSchema = z.tuple([z.string().length(2), z.string(), z.string().regex(/^[ء-ي \u0651]+$/)]);

/** The names in our own table. */
export function readOwnNames(cities: GeoCity[]): Map<GeoCity, string> {
  const lines = readFileSync(CITY_NAMES_TABLE, 'utf8').trim().split(/\r?\n/);
  const rows = lines.filter((line) => !line.startsWith('#')).map((line) => rowSchema.parse(line.split('\t')));
  return new Map(
    rows.map(([country, asciiName, arabicName]) => {
      const city = cities.find((each) => each.country === country && each.asciiName === asciiName);
      if (!city) throw new Error(`${CITY_NAMES_TABLE} names no city: ${country} ${asciiName}`);
      return [city, arabicName];
    }),
  );
}

/** The source's first spelling that has no Persian or Urdu letter. */
export function arabicNameOf({ otherNames }: GeoCity): string | undefined {
  return otherNames
    .map((name) => name.replace(/[\p{M}\p{Cf}ـ]/gu, '').trim())
    .find((name) => ARABIC_LETTERS_ONLY.test(name));
}

/** The city's part of `CityIndex.keys`. */
export function searchKeysOf(city: GeoCity, shownName: string): string {
  const inArabicScript = city.otherNames.filter((name) => /\p{Script=Arabic}/u.test(name)).map(cityKey);
  const keys = new Set([...[shownName, city.name, city.asciiName].flatMap(keysOfName), ...inArabicScript]);
  // Codes are all capitals, and machine transliterations have none.
  const otherLatinNames = city.otherNames.filter((name) => /^[A-Z][a-z][A-Za-z -]+$/.test(name));
  const aliases = new Set(city.population >= WELL_KNOWN_POPULATION ? otherLatinNames.map(cityKey) : []);
  return [...[...keys].map((key) => ` ${key}`), ...[...aliases].map((alias) => ` ${ALIAS_MARK}${alias}`)].join('');
}
