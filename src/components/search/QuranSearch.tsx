import { router, useFocusEffect, useIsFocused, type Href } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/TextField';
import { useDismissKey } from '@/components/ui/useDismissKey';
import { useResource } from '@/lib/content/useResource';
import { rememberSearch } from '@/lib/search/recentSearches';
import { searchResource } from '@/lib/search/searchResource';
import { searchStrings } from '@/strings/search';
import { gap } from '@/theme/metrics';
import { Answer } from './Answer';
import { RecentSearches } from './RecentSearches';

/** The search field, over its results or, while nothing is typed, over `children`. */
export function QuranSearch({ children }: { children: ReactNode }) {
  const [typed, setTyped] = useState('');
  // Typing stays smooth while the results catch up.
  const asked = useDeferredValue(typed);
  const searching = asked.trim() !== '';

  // It outlasts the field's focus: hiding the recent searches on blur would move the row that is being tapped.
  const [engaged, setEngaged] = useState(false);
  useFocusEffect(useCallback(() => () => setEngaged(false), []));
  useResource(engaged ? searchResource : undefined);

  useDismissKey(() => setTyped(''), useIsFocused() && typed !== '');

  function open(link: Href) {
    rememberSearch(asked);
    Keyboard.dismiss();
    router.push(link);
  }

  return (
    <View style={layout.fill}>
      <View style={[layout.margins, styles.field]}>
        <SearchField
          testID="quran-search"
          label={searchStrings.field}
          value={typed}
          onChangeText={setTyped}
          onFocus={() => setEngaged(true)}
          onSubmitEditing={() => rememberSearch(typed)}
        />
      </View>
      {searching ? <Answer typed={asked} onOpen={open} /> : engaged && <RecentSearches onChoose={setTyped} />}
      <View aria-hidden={searching} style={searching ? layout.concealed : layout.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: gap[4], paddingBottom: gap[8] } });
