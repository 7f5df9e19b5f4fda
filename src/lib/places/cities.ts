import { readContent } from '@/lib/content/files';
import { lazyResource } from '@/lib/content/resource';
import type { CityIndex, CityList } from './cityList';

export const cityList = lazyResource(() => readContent<CityList>('cities'));

export const searchableCities = lazyResource(async () => {
  const [list, index] = await Promise.all([cityList.load(), readContent<CityIndex>('city_index')]);
  return { list, index };
});
