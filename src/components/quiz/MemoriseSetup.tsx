import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Row';
import { RowNumber } from '@/components/ui/RowNumber';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { SearchField } from '@/components/ui/TextField';
import { filterByName } from '@/lib/arabic/fold';
import { counted } from '@/lib/arabic/plural';
import { TEST_KINDS, type TestKind } from '@/lib/quiz/memorisation';
import { surahs } from '@/lib/quran/structure';
import { nouns } from '@/strings/nouns';
import { memoriseStrings } from '@/strings/quiz';
import { gap } from '@/theme/metrics';

const KIND_OPTIONS = TEST_KINDS.map((value) => ({ value, label: memoriseStrings.kinds[value] }));

function WholeQuranCard() {
  const [kind, setKind] = useState<TestKind>('mixed');
  return (
    <Card padded title={memoriseStrings.wholeQuran} style={styles.card}>
      <Segments label={memoriseStrings.kind} options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <Button kind="filled" label={memoriseStrings.start} onPress={() => router.push(`/memorise/${kind}`)} />
    </Card>
  );
}

export function MemoriseSetup() {
  const [typed, setTyped] = useState('');
  return (
    <Screen title={memoriseStrings.title} parent="/learn" scrolls={false}>
      <View style={[layout.margins, styles.field]}>
        <SearchField label={memoriseStrings.findSurah} value={typed} onChangeText={setTyped} />
      </View>
      <List
        data={filterByName(surahs, typed, ({ name, number }) => `${memoriseStrings.surah(name)} ${number}`)}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={typed ? null : <WholeQuranCard />}
        ListEmptyComponent={<Message icon="search" {...memoriseStrings.noSurah} />}
        renderItem={({ item: { name, number, ayahCount } }) => (
          <Row
            title={memoriseStrings.surah(name)}
            leading={<RowNumber number={number} />}
            value={counted(ayahCount, nouns.ayah)}
            onPress={() => router.push(`/memorise/${number}`)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: gap[8] },
  card: { marginHorizontal: gap[16], marginVertical: gap[8] },
});
