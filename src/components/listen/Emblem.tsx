import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

// In a shorter window it would push the controls out of sight.
const SHORTEST_WINDOW = 780;
const SIDE = 112;

/** Stands where a player shows a cover. */
export function Emblem({ icon }: { icon: IconName }) {
  const colors = useTheme();
  if (useWindowDimensions().height < SHORTEST_WINDOW) return null;
  return (
    <View style={[styles.emblem, { backgroundColor: colors.actionTint }]}>
      <Icon name={icon} size={SIDE / 2} tone="action" />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: SIDE,
    height: SIDE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: gap[12],
    borderRadius: corner.panel,
  },
});
