import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

interface TransportProps {
  main: { icon: IconName; label: string; onPress: () => void };
  /** Left out where there is nothing to step through, as on the radio. */
  steps?: { can: (step: -1 | 1) => boolean; go: (step: -1 | 1) => void };
}

// Right to left, the previous one lies to the right.
const STEPS = {
  [-1]: { icon: 'play-skip-forward', label: common.previous },
  [1]: { icon: 'play-skip-back', label: common.next },
} as const;

/** Previous, play or pause, and next. */
export function Transport({ main, steps }: TransportProps) {
  const colors = useTheme();
  const stepButton = (step: -1 | 1) =>
    steps && <IconButton {...STEPS[step]} tone="action" disabled={!steps.can(step)} onPress={() => steps.go(step)} />;
  return (
    <View testID="transport" style={styles.transport}>
      {stepButton(-1)}
      <Touchable
        aria-label={main.label}
        onPress={main.onPress}
        style={[styles.main, { backgroundColor: colors.action }]}
      >
        <Icon name={main.icon} size={28} tone="onAction" />
      </Touchable>
      {stepButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: gap[32] },
  main: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
