import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Await } from '@/components/ui/Await';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/TextField';
import { itemAt } from '@/lib/content/itemAt';
import { showFailure } from '@/lib/notices/notices';
import { searchableCities } from '@/lib/places/cities';
import { cityAt, regionOf, type CityIndex, type CityList } from '@/lib/places/cityList';
import { largestCitiesIn, searchCities } from '@/lib/places/citySearch';
import { chooseCity } from '@/lib/places/location';
import { deviceZone, isKnownZone } from '@/lib/time/zone';
import { common } from '@/strings/common';
import { placeText } from '@/strings/places';
import { gap } from '@/theme/metrics';

interface CityResultsProps {
  list: CityList;
  index: CityIndex;
  typed: string;
  onChosen: () => void;
}

function CityResults({ list, index, typed, onChosen }: CityResultsProps) {
  const matches = searchCities(index, typed);
  const cities = matches ?? largestCitiesIn(list, deviceZone());
  if (cities.length === 0) {
    return <Message icon="search" {...(matches ? placeText.noCity : { title: placeText.searchHint })} />;
  }

  function describe(id: number) {
    const neighbour = index.neighbours[id];
    const near = neighbour === undefined ? '' : placeText.near(itemAt(list.names, neighbour));
    return common.facts(...[regionOf(list, id).countryName, near, itemAt(index.latinNames, id)].filter(Boolean));
  }

  function choose(id: number) {
    const city = cityAt(list, id);
    if (!isKnownZone(city.tz)) return showFailure(placeText.unknownZone);
    chooseCity(city);
    return onChosen();
  }

  return (
    <List
      // A new search starts from the top.
      key={typed}
      data={cities}
      keyExtractor={String}
      renderItem={({ item: id }) => (
        <Row title={itemAt(list.names, id)} subtitle={describe(id)} trailing={null} onPress={() => choose(id)} />
      )}
    />
  );
}

interface CitySearchProps {
  onChosen: () => void;
  /** Shown under the field until something is typed, when the matches need the room above the keyboard. */
  children?: ReactNode;
}

/** Searches the bundled cities, and makes the one that is tapped the location. It fills its parent. */
export function CitySearch({ onChosen, children }: CitySearchProps) {
  const [typed, setTyped] = useState('');
  return (
    <View style={layout.fill}>
      <View style={styles.field}>
        <SearchField label={placeText.search} value={typed} onChangeText={setTyped} />
        {typed === '' && children}
      </View>
      <Await resource={searchableCities}>
        {(cities) => <CityResults {...cities} typed={typed} onChosen={onChosen} />}
      </Await>
    </View>
  );
}

const styles = StyleSheet.create({ field: { ...layout.margins, gap: gap[8], paddingVertical: gap[8] } });
