import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { withinCircle } from '@/lib/qibla/bearing';
import type { CompassStatus } from '@/lib/qibla/compassState';
import type { Compass } from '@/lib/qibla/useCompass';
import { qiblaText } from '@/strings/qibla';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

const STATUS_ICONS: Record<CompassStatus, IconName> = {
  starting: 'compass-outline',
  missing: 'navigate-outline',
  uncalibrated: 'infinite',
  turnLeft: 'arrow-undo',
  turnRight: 'arrow-redo',
  aligned: 'checkmark-circle',
};

export function StatusPill({ compass }: { compass: Compass }) {
  const colors = useTheme();
  const status = useStore(compass, (state) => state.status);
  const aligned = status === 'aligned';
  const tone = aligned ? 'onAction' : 'text';
  return (
    <View testID="qibla-status" style={[styles.pill, { backgroundColor: aligned ? colors.success : colors.recessed }]}>
      <Icon name={STATUS_ICONS[status]} size={20} tone={tone} />
      <Text variant="strong" tone={tone} style={styles.status}>
        {qiblaText.status[status]}
      </Text>
    </View>
  );
}

export function CurrentHeading({ compass }: { compass: Compass }) {
  const degrees = useStore(compass, ({ heading }) => heading && Math.round(withinCircle(heading)));
  if (degrees === undefined) return null;
  return <Text align="center">{qiblaText.heading(degrees)}</Text>;
}

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    maxWidth: '100%',
    paddingHorizontal: gap[16],
    paddingVertical: gap[8],
    borderRadius: corner.pill,
  },
  status: { flexShrink: 1 },
});
