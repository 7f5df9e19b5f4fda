import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadFailed } from '@/components/ui/Await';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { counted } from '@/lib/arabic/plural';
import { COLLECTIONS, type Collection } from '@/lib/hadith/collections';
import { hadithLink } from '@/lib/hadith/links';
import { parseQuery, type HadithQuery } from '@/lib/hadith/query';
import { MAX_HITS } from '@/lib/hadith/search';
import { useHadithSearch } from '@/lib/hadith/useHadithSearch';
import { hadithStrings } from '@/strings/hadith';
import { nouns } from '@/strings/nouns';
import { gap } from '@/theme/metrics';
import { HadithHit } from './HadithHit';

function Results({ query }: { query: HadithQuery }) {
  const { hits, words, searching, failed, retry } = useHadithSearch(query);
  if (failed) return <LoadFailed retry={retry} />;
  if (!searching && hits.length === 0) return <Message icon="search" {...hadithStrings.noHits} />;

  const total = hits.length === MAX_HITS ? hadithStrings.capped(MAX_HITS) : counted(hits.length, nouns.result);
  return (
    <>
      <Text role="status" variant="caption" tone="textSecondary" style={layout.margins}>
        {searching ? hadithStrings.searching : total}
      </Text>
      {/* Other words are another list, which starts at its top. */}
      <List
        key={words.join(' ')}
        data={hits}
        keyExtractor={(address) => hadithLink(address)}
        renderItem={({ item }) => <HadithHit {...item} words={words} />}
      />
    </>
  );
}

/** A search field over `children`, which give way to the results. It searches everything unless told `within`. */
export function HadithSearch({ within, children }: { within?: Collection; children: ReactNode }) {
  const [{ typed, query }, setInput] = useState<{ typed: string; query?: HadithQuery }>({ typed: '' });
  return (
    <>
      <View style={[layout.margins, styles.field]}>
        <SearchField
          label={within ? hadithStrings.searchOne : hadithStrings.searchAll}
          value={typed}
          onChangeText={(text) => setInput({ typed: text, query: parseQuery(text, within ? [within] : COLLECTIONS) })}
        />
      </View>
      {query ? <Results query={query} /> : children}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: gap[8] } });
