import { foldArabic } from '@/lib/arabic/fold';
import { indexOfSpan, itemAt } from '@/lib/content/itemAt';
import { isSameZone } from '@/lib/time/zone';
import type { CityIndex, CityList } from './cityList';

/** Starts the key of a lesser-known Latin spelling, which would crowd the results of a short query. */
export const ALIAS_MARK = '~';

const SHORTEST_QUERY = 2;
const SHORTEST_ALIAS_QUERY = 5;
const MOST_RESULTS = 200;
const MOST_SUGGESTIONS = 30;

/** Spaces do not count, so «ابو ظبي» finds «أبوظبي». */
export const cityKey = (name: string): string => foldArabic(name).replaceAll(' ', '');

/** Keys that find a name from any of its words, with or without the article. */
export function keysOfName(name: string): string[] {
  const words = foldArabic(name).split(' ');
  return words.flatMap((_, at) => {
    const key = words.slice(at).join('');
    return key.startsWith('ال') ? [key, key.slice(2)] : [key];
  });
}

function addCitiesWith(text: string, { keys, keyStarts }: CityIndex, found: Set<number>) {
  for (let at = keys.indexOf(text); at >= 0 && found.size < MOST_RESULTS; at = keys.indexOf(text, at + 1)) {
    found.add(indexOfSpan(keyStarts, at));
  }
}

/** The cities with a word that starts as typed, largest first, or `undefined` while too little is typed. */
export function searchCities(index: CityIndex, typed: string): number[] | undefined {
  const key = cityKey(typed);
  if (key.length < SHORTEST_QUERY) return undefined;
  const found = new Set<number>();
  // Whole names are taken first, so that the cap cannot hide a small town with a short name.
  addCitiesWith(` ${key} `, index, found);
  addCitiesWith(` ${key}`, index, found);
  if (key.length >= SHORTEST_ALIAS_QUERY) addCitiesWith(ALIAS_MARK + key, index, found);
  return [...found].sort((a, b) => a - b);
}

export function largestCitiesIn(list: CityList, zone: string): number[] {
  const inZone = list.regions.map(({ tz }) => isSameZone(tz, zone));
  const found: number[] = [];
  for (let id = 0; id < list.regionIds.length && found.length < MOST_SUGGESTIONS; id++) {
    if (inZone[itemAt(list.regionIds, id)]) found.push(id);
  }
  return found;
}
