import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumeCard } from '@/components/quran/ResumeCard';
import { List } from '@/components/ui/List';
import { Message } from '@/components/ui/Message';
import { Segments } from '@/components/ui/Segments';
import { bookmarks, readingPlaces, removeSaved, type Bookmark } from '@/lib/quran/places';
import { QUARTERS_PER_JUZ, quarterStarts, surahs } from '@/lib/quran/structure';
import type { Entry } from '@/lib/storage/entry';
import { useStored } from '@/lib/storage/useStored';
import { quran } from '@/strings/quran';
import { gap, size } from '@/theme/metrics';
import { IndexItem, type IndexEntry } from './IndexItem';

const SECTIONS = (['surahs', 'juz', 'places'] as const).map((value) => ({ value, label: quran.index[value] }));

const titleEntry = (title: string): IndexEntry => ({ kind: 'title', key: title, title });

const SURAH_ENTRIES = surahs.map((surah): IndexEntry => ({ kind: 'surah', key: surah.name, surah }));

function useJuzEntries(): IndexEntry[] {
  const [opened, setOpened] = useState<readonly number[]>([]);
  return quarterStarts.flatMap((_, quarter): IndexEntry[] => {
    const juz = Math.floor(quarter / QUARTERS_PER_JUZ) + 1;
    const open = opened.includes(juz);
    if (quarter % QUARTERS_PER_JUZ > 0) return open ? [{ kind: 'quarter', key: `quarter ${quarter}`, quarter }] : [];
    const toggle = () => setOpened(open ? opened.filter((each) => each !== juz) : [...opened, juz]);
    return [{ kind: 'juz', key: `juz ${juz}`, juz, open, toggle }];
  });
}

function useSavedEntries<Item extends Bookmark>(title: string, list: Entry<Item[]>): IndexEntry[] {
  const entries = useStored(list).map((place, at): IndexEntry => ({
    kind: 'saved',
    key: `${title} ${at}`,
    place,
    remove: () => removeSaved(list, place),
  }));
  return entries.length > 0 ? [titleEntry(title), ...entries] : [];
}

export function QuranIndex() {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('surahs');
  const places = [
    ...useSavedEntries(quran.index.bookmarks, bookmarks),
    ...useSavedEntries(quran.index.recent, readingPlaces),
  ];
  const juz = useJuzEntries();

  return (
    <List
      data={{ surahs: SURAH_ENTRIES, juz, places }[section]}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <IndexItem entry={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ResumeCard />
          <Segments label={quran.index.sections} options={SECTIONS} value={section} onChange={setSection} />
        </View>
      }
      ListEmptyComponent={
        <Message icon="bookmark-outline" title={quran.index.noPlaces} hint={quran.index.noPlacesHint} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: gap[12], paddingHorizontal: size.pageMargin, paddingTop: gap[4], paddingBottom: gap[8] },
});
