import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { pageLabel } from '@/components/quran/placeLabels';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { itemAt } from '@/lib/content/itemAt';
import { showNotice } from '@/lib/notices/notices';
import { ayahLink, placeLink } from '@/lib/quran/links';
import type { Bookmark } from '@/lib/quran/places';
import { citation } from '@/lib/quran/quotation';
import { firstAyahOfJuz, idOf, QUARTERS_PER_JUZ, quarterStarts, type Surah } from '@/lib/quran/structure';
import { localDateKey } from '@/lib/time/dateKey';
import { common } from '@/strings/common';
import { fullDate } from '@/strings/dates';
import { quran } from '@/strings/quran';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';
import { AyahRow } from './AyahRow';
import { NumberBadge } from './NumberBadge';

export type IndexEntry = { key: string } & (
  | { kind: 'surah'; surah: Surah }
  /** `open` lists its quarters beneath it. */
  | { kind: 'juz'; juz: number; open: boolean; toggle: () => void }
  | { kind: 'quarter'; quarter: number }
  | { kind: 'title'; title: string }
  /** `remove` returns the way to undo it. */
  | { kind: 'saved'; place: Bookmark; remove: () => () => void }
);

function SurahItem({ surah: { number, name, meccan, ayahCount, firstAyah } }: { surah: Surah }) {
  return (
    <Row
      testID={`surah-${number}`}
      leading={<NumberBadge number={number} />}
      title={quran.surah(name)}
      subtitle={quran.surahFacts(meccan, ayahCount)}
      value={pageLabel(firstAyah)}
      trailing={null}
      onPress={() => router.push(ayahLink(firstAyah))}
    />
  );
}

type Fields<Kind> = Omit<Extract<IndexEntry, { kind: Kind }>, 'key' | 'kind'>;

function JuzItem({ juz, open, toggle }: Fields<'juz'>) {
  const id = firstAyahOfJuz(juz);
  return (
    <AyahRow
      id={id}
      link={ayahLink(id)}
      title={quran.juz(juz)}
      caption={common.facts(quran.quarter((juz - 1) * QUARTERS_PER_JUZ), citation(id), pageLabel(id))}
      accessory={
        <IconButton
          outlined
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={quran.index.quartersOf(juz)}
          aria-expanded={open}
          onPress={toggle}
          style={styles.accessory}
        />
      }
    />
  );
}

function QuarterItem({ quarter }: Fields<'quarter'>) {
  const id = itemAt(quarterStarts, quarter);
  const caption = common.facts(quran.quarter(quarter), citation(id), pageLabel(id));
  return (
    <View style={[styles.quarter, { backgroundColor: useTheme().recessed }]}>
      <AyahRow id={id} link={ayahLink(id)} caption={caption} />
    </View>
  );
}

function SavedItem({ place, remove }: Fields<'saved'>) {
  const id = idOf(place);
  const name = citation(id);
  const onRemove = () => showNotice(quran.index.removed(name), { label: common.undo, run: remove() });
  return (
    <AyahRow
      id={id}
      link={placeLink(place)}
      caption={common.facts(name, pageLabel(id), fullDate(localDateKey(new Date(place.updatedAt))))}
      accessory={
        <IconButton icon="trash-outline" label={quran.index.remove(name)} onPress={onRemove} style={styles.accessory} />
      }
    />
  );
}

function TitleItem({ title }: { title: string }) {
  return (
    <View style={[styles.title, { backgroundColor: useTheme().recessed }]}>
      <Text role="heading" variant="label" tone="textSecondary">
        {title}
      </Text>
    </View>
  );
}

export function IndexItem({ entry }: { entry: IndexEntry }) {
  switch (entry.kind) {
    case 'surah':
      return <SurahItem surah={entry.surah} />;
    case 'juz':
      return <JuzItem juz={entry.juz} open={entry.open} toggle={entry.toggle} />;
    case 'quarter':
      return <QuarterItem quarter={entry.quarter} />;
    case 'title':
      return <TitleItem title={entry.title} />;
    case 'saved':
      return <SavedItem place={entry.place} remove={entry.remove} />;
  }
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: size.pageMargin, paddingVertical: gap[8] },
  accessory: { marginEnd: gap[12] },
  quarter: { paddingStart: gap[12] },
});
