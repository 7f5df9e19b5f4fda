import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import type { Catalogue } from '@/lib/audio/catalogueSchema';
import { usePreferredReciter } from '@/lib/audio/usePreferredReciter';
import { useIsOffline } from '@/lib/device/connection';
import { common } from '@/strings/common';
import { listen } from '@/strings/listen';
import { gap } from '@/theme/metrics';
import { Favourites } from './Favourites';
import { OfflineNote } from './OfflineNote';
import { ReciterRow } from './ReciterRow';
import { SearchableList } from './SearchableList';
import { StationRow } from './StationRow';

const SECTIONS = (['reciters', 'stations', 'favourites'] as const).map((value) => ({
  value,
  label: listen.sections[value],
}));

export function ListenSections({ catalogue }: { catalogue: Catalogue }) {
  const [section, setSection] = useState<keyof typeof listen.sections>('reciters');
  const preferred = usePreferredReciter(catalogue.reciters);
  const offline = useIsOffline();
  return (
    <>
      <View style={styles.top}>
        <Segments label={listen.sectionsLabel} options={SECTIONS} value={section} onChange={setSection} />
        {offline && <OfflineNote />}
      </View>
      {section === 'reciters' && (
        <SearchableList
          label={listen.search.reciters}
          items={[preferred, ...catalogue.reciters.filter((reciter) => reciter !== preferred)]}
          textOf={listen.reciter}
          renderRow={(reciter) => <ReciterRow reciter={reciter} preferred={reciter === preferred} />}
        />
      )}
      {section === 'stations' && (
        <SearchableList
          label={listen.search.stations}
          items={catalogue.stations}
          textOf={({ name, topic }) => common.facts(name, listen.topics[topic])}
          renderRow={(station) => <StationRow station={station} offline={offline} />}
        />
      )}
      {section === 'favourites' && <Favourites catalogue={catalogue} preferred={preferred} offline={offline} />}
    </>
  );
}

const styles = StyleSheet.create({ top: { ...layout.margins, gap: gap[8], paddingVertical: gap[4] } });
