import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { goBack } from '@/components/ui/goBack';
import { BACKWARD } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Visit } from '@/lib/quran/reader/visit';
import { juzOf, pageOf, surahOf } from '@/lib/quran/structure';
import { common } from '@/strings/common';
import { quran } from '@/strings/quran';
import { gap, size } from '@/theme/metrics';

function Whereabouts({ visit, quiet }: { visit: Visit; quiet: boolean }) {
  const surah = useStore(visit.store, ({ ayah }) => surahOf(ayah));
  const juzAndPage = useStore(visit.store, ({ ayah }) =>
    common.facts(quran.juz(juzOf(ayah)), quran.page(pageOf(ayah))),
  );
  return (
    <View testID="reader-header" style={styles.whereabouts}>
      <Text role="heading" variant="label" tone={quiet ? 'textQuiet' : 'text'} maxFontSizeMultiplier={1.1}>
        {quran.surah(surah.name)}
      </Text>
      <Text variant="caption" tone="textQuiet" maxFontSizeMultiplier={1.1}>
        {juzAndPage}
      </Text>
    </View>
  );
}

/** Always there and always as tall, so that hiding the controls never moves the text. */
export function ReaderHeader({ visit, controlsShown }: { visit: Visit; controlsShown: boolean }) {
  return (
    <View style={[layout.column, styles.header, !controlsShown && layout.margins]}>
      {controlsShown && <IconButton icon={BACKWARD} label={common.back} onPress={() => goBack('/quran')} />}
      <Whereabouts visit={visit} quiet={!controlsShown} />
      {controlsShown && (
        <IconButton icon="options-outline" label={quran.reader.options} onPress={() => router.push('/sheet/reading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: size.bar, paddingHorizontal: gap[4] },
  whereabouts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: gap[8],
  },
});
