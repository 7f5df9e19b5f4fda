import { StyleSheet, View } from 'react-native';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { corner } from '@/theme/metrics';

interface ProgressBarProps {
  label: string;
  done: number;
  goal: number;
  /** The colour of what is left, for a bar on a tint. */
  track?: string;
}

export function ProgressBar({ label, done, goal, track }: ProgressBarProps) {
  const colors = useTheme();
  const share = Math.min(1, done / goal);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={goal}
      aria-valuenow={Math.min(done, goal)}
      aria-valuetext={common.outOf(done, goal)}
      style={[styles.track, { backgroundColor: track ?? colors.outline }]}
    >
      <View style={{ width: `${share * 100}%`, backgroundColor: share === 1 ? colors.success : colors.action }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: corner.pill, overflow: 'hidden' },
});
