import { View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Slider } from '@/components/ui/Slider';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { QURAN_FONT_PT, setQuranFontPt, settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { appearance } from '@/strings/appearance';

export function QuranFontSize() {
  const fontPt = useStored(settings, ({ quranFontPt }) => quranFontPt);
  const { min, max } = QURAN_FONT_PT;
  const label = appearance.quranFontSize;
  return (
    <View>
      <View style={layout.row}>
        <Text style={layout.fill}>{label}</Text>
        <Stepper label={label} value={fontPt} min={min} max={max} onChange={setQuranFontPt} />
      </View>
      <Slider
        label={label}
        value={fontPt}
        minimumValue={min}
        maximumValue={max}
        step={1}
        onValueChange={setQuranFontPt}
      />
    </View>
  );
}
