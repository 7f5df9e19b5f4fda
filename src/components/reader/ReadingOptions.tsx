import { View } from 'react-native';
import { BackgroundChoice } from '@/components/appearance/BackgroundChoice';
import { QuranFontSize } from '@/components/appearance/QuranFontSize';
import { ReadingToggles } from '@/components/appearance/ReadingToggles';
import { ThemeChoice } from '@/components/appearance/ThemeChoice';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { chooseView, viewOf } from '@/lib/quran/reader/view';
import { settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { appearance } from '@/strings/appearance';
import { quran } from '@/strings/quran';

const VIEWS = (['flowing', 'printed', 'byAyah'] as const).map((value) => ({ value, label: appearance.views[value] }));

/** What varies with the view comes first, so that the controls below it stay under the finger. */
export function ReadingOptions() {
  const view = useStored(settings, viewOf);
  return (
    <Sheet clear title={quran.reader.options} parent="/quran">
      <View style={layout.stack}>
        {view === 'byAyah' && (
          <Card>
            <ReadingToggles />
          </Card>
        )}
        {view === 'printed' ? <Banner text={appearance.printedFits} /> : <QuranFontSize />}
        <Segments label={appearance.view} options={VIEWS} value={view} onChange={chooseView} />
        <ThemeChoice />
        <BackgroundChoice />
      </View>
    </Sheet>
  );
}
