import { itemAt } from '@/lib/content/itemAt';
import { isKnownZone, isSameZone } from '@/lib/time/zone';
import { placeText } from '@/strings/places';
import { cityAt, regionOf, type CityList } from './cityList';
import { distanceKm, KM_PER_DEGREE } from './distance';
import type { Coordinates, Place } from './place';

interface Candidate {
  id: number;
  km: number;
}

const WITHIN_CITY_KM = 25;

/** A city this far away may still be on the user's side of a border when the nearest is not. */
const reachOf = (nearestKm: number) => 2 * nearestKm + 10;

/** The cities within reach, nearest first. */
function citiesAround({ lats, lons }: CityList, point: Coordinates): Candidate[] {
  const candidates: Candidate[] = [];
  let reach = Infinity;
  lats.forEach((lat, id) => {
    if (Math.abs(lat - point.lat) * KM_PER_DEGREE > reach) return;
    const km = distanceKm(point, { lat, lon: itemAt(lons, id) });
    reach = Math.min(reach, reachOf(km));
    if (km <= reach) candidates.push({ id, km });
  });
  return candidates.filter(({ km }) => km <= reach).sort((a, b) => a.km - b.km);
}

/** Gives a position the name, country and zone of the city around it. Near a border the device's zone picks the side. */
export function placeAt(list: CityList, point: Coordinates, deviceZone: string): Place {
  const around = citiesAround(list, point);
  const nearest = around.find(({ id }) => isSameZone(regionOf(list, id).tz, deviceZone)) ?? itemAt(around, 0);
  const region = regionOf(list, nearest.id);

  // A large city reaches further than a district or a suburb whose centre is a little nearer.
  const remoteness = ({ id, km }: Candidate) => km / Math.sqrt(itemAt(list.populations, id));
  const namesake = around
    .filter(({ id }) => regionOf(list, id) === region)
    .reduce((best, city) => (remoteness(city) < remoteness(best) ? city : best));

  const { name, country, tz } = cityAt(list, namesake.id);
  return {
    name: namesake.km <= WITHIN_CITY_KM ? name : placeText.near(name),
    country,
    lat: point.lat,
    lon: point.lon,
    tz: isKnownZone(tz) ? tz : deviceZone,
  };
}
