import { View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { itemAt } from '@/lib/content/itemAt';
import { changeSettings, INTERFACE_SCALES, settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { settingsText } from '@/strings/settings';

export function InterfaceSize() {
  const scale = useStored(settings, ({ interfaceScale }) => interfaceScale);
  return (
    <View style={layout.row}>
      <Text style={layout.fill}>{settingsText.interfaceSize}</Text>
      <Stepper
        label={settingsText.interfaceSize}
        value={INTERFACE_SCALES.indexOf(scale)}
        min={0}
        max={INTERFACE_SCALES.length - 1}
        format={(step) => itemAt(settingsText.interfaceSizes, step)}
        onChange={(step) => changeSettings({ interfaceScale: itemAt(INTERFACE_SCALES, step) })}
      />
    </View>
  );
}
