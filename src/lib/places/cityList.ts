import { itemAt } from '@/lib/content/itemAt';
import type { Place } from './place';

/** The bundled cities by column, largest first. */
export interface CityList {
  /** In Arabic where one is known. */
  names: string[];
  lats: number[];
  lons: number[];
  populations: number[];
  /** Indexes into `regions`. */
  regionIds: number[];
  regions: { country: string; countryName: string; tz: string }[];
}

/** What only the search needs, in the same order. */
export interface CityIndex {
  /** Empty where the name is Latin already. */
  latinNames: string[];
  /** For cities that share a name within a country, a large city nearby that tells them apart. */
  neighbours: Record<number, number>;
  /** Every city's search keys, with a space before and after each. */
  keys: string;
  /** Where each city's keys start. */
  keyStarts: number[];
}

export const regionOf = (list: CityList, id: number) => itemAt(list.regions, itemAt(list.regionIds, id));

export function cityAt(list: CityList, id: number): Place {
  const { country, tz } = regionOf(list, id);
  return { name: itemAt(list.names, id), country, lat: itemAt(list.lats, id), lon: itemAt(list.lons, id), tz };
}
