import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Await } from '@/components/ui/Await';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/TextField';
import { chaptersOf, type Occasion } from '@/lib/adhkar/chapters';
import { occasions } from '@/lib/adhkar/occasions';
import { previewOf } from '@/lib/adhkar/plainText';
import { searchAdhkar, type AdhkarHit } from '@/lib/adhkar/searchAdhkar';
import { itemAt } from '@/lib/content/itemAt';
import { adhkarText } from '@/strings/adhkar';
import { common } from '@/strings/common';
import { gap } from '@/theme/metrics';
import { OccasionIndex } from './OccasionIndex';

function HitRow({ chapter, place }: AdhkarHit) {
  const dhikr = place === undefined ? '' : `?dhikr=${place + 1}`;
  return (
    <Row
      testID="adhkar-hit"
      title={chapter.title}
      subtitle={previewOf(itemAt(chapter.adhkar, place ?? 0).parts)}
      onPress={() => router.push(`/adhkar/${chapter.number}${dhikr}`)}
    />
  );
}

function IndexOrHits({ all, typed }: { all: readonly Occasion[]; typed: string }) {
  const hits = searchAdhkar(chaptersOf(all), typed);
  if (!hits) return <OccasionIndex all={all} />;
  if (hits.length === 0) return <Message icon="search" {...adhkarText.noHits} />;
  return <List key={typed} data={hits} renderItem={({ item }) => <HitRow {...item} />} />;
}

export function AdhkarScreen() {
  const [typed, setTyped] = useState('');
  return (
    <Screen title={common.tabs.adhkar} scrolls={false}>
      <View style={styles.search}>
        <SearchField label={adhkarText.search} value={typed} onChangeText={setTyped} />
      </View>
      <Await resource={occasions}>{(all) => <IndexOrHits all={all} typed={typed} />}</Await>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { ...layout.margins, paddingVertical: gap[8] } });
