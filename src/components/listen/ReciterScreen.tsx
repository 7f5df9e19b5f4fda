import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Reciter } from '@/lib/audio/catalogueSchema';
import { preferReciter } from '@/lib/audio/listening';
import { usePreferredReciter } from '@/lib/audio/usePreferredReciter';
import { useIsOffline } from '@/lib/device/connection';
import { surahs } from '@/lib/quran/structure';
import { listen } from '@/strings/listen';
import { gap, size } from '@/theme/metrics';
import { FavouriteStar } from './FavouriteStar';
import { OfflineNote } from './OfflineNote';
import { SearchableList } from './SearchableList';
import { SurahRow } from './SurahRow';

export function ReciterScreen({ reciter, reciters }: { reciter: Reciter; reciters: readonly Reciter[] }) {
  const preferred = usePreferredReciter(reciters) === reciter;
  const offline = useIsOffline();
  return (
    <Screen
      title={reciter.name}
      parent="/listen"
      scrolls={false}
      actions={<FavouriteStar type="reciter" refId={reciter.id} name={listen.reciter(reciter)} />}
    >
      <View style={styles.top}>
        <View style={styles.about}>
          <Text variant="caption" tone="textSecondary" style={styles.recording}>
            {listen.recording(reciter)}
          </Text>
          {preferred ? (
            <View role="status" style={layout.row}>
              <Icon name="checkmark-circle" tone="action" />
              <Text variant="secondary">{listen.preferred}</Text>
            </View>
          ) : (
            <Button label={listen.prefer} onPress={() => preferReciter(reciter.id)} />
          )}
        </View>
        {offline && <OfflineNote />}
      </View>
      <SearchableList
        label={listen.search.surahs}
        items={surahs}
        textOf={({ name, number }) => `${listen.surah(name)} ${number}`}
        renderRow={(surah) => <SurahRow surah={surah} reciter={reciter} offline={offline} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { ...layout.margins, gap: gap[8] },
  about: { ...layout.row, flexWrap: 'wrap', rowGap: gap[4], minHeight: size.target },
  recording: { flexGrow: 1, flexShrink: 1 },
});
