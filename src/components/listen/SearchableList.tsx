import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Message } from '@/components/ui/Message';
import { SearchField } from '@/components/ui/TextField';
import { filterByName } from '@/lib/arabic/fold';
import { listen } from '@/strings/listen';
import { gap } from '@/theme/metrics';

interface SearchableListProps<Item> {
  label: string;
  items: readonly Item[];
  /** All that an item can be found by. It must differ from item to item. */
  textOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export function SearchableList<Item>({ label, items, textOf, renderRow }: SearchableListProps<Item>) {
  const [typed, setTyped] = useState('');
  return (
    <View style={layout.fill}>
      <View style={styles.search}>
        <SearchField label={label} value={typed} onChangeText={setTyped} />
      </View>
      <List
        // A new search starts from the top.
        key={typed}
        data={filterByName(items, typed, textOf)}
        keyExtractor={textOf}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={<Message icon="search" {...listen.noMatch} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ search: { ...layout.margins, paddingVertical: gap[8] } });
