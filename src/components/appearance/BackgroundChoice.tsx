import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { changeSettings, settings } from '@/lib/settings/settings';
import { useStored } from '@/lib/storage/useStored';
import { appearance } from '@/strings/appearance';
import { useTheme } from '@/theme/appearance';
import { BACKGROUND_IDS, colorsFor } from '@/theme/colors';
import { corner, gap, size } from '@/theme/metrics';

export function BackgroundChoice() {
  const colors = useTheme();
  const current = useStored(settings, ({ backgroundId }) => backgroundId);
  return (
    <View role="radiogroup" aria-label={appearance.background} style={styles.swatches}>
      {BACKGROUND_IDS.map((backgroundId) => {
        const chosen = backgroundId === current;
        const look = {
          backgroundColor: colorsFor(colors.scheme, backgroundId).wash,
          borderColor: chosen ? colors.action : colors.outline,
          borderWidth: chosen ? 2 : 1,
        };
        return (
          <Touchable
            key={backgroundId}
            role="radio"
            aria-checked={chosen}
            onPress={() => changeSettings({ backgroundId })}
            style={[styles.swatch, look]}
          >
            <Text variant={chosen ? 'label' : 'caption'} tone={chosen ? 'action' : 'textSecondary'} align="center">
              {appearance.backgrounds[backgroundId]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: gap[4] },
  swatch: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    borderRadius: corner.card,
  },
});
