import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/appearance';
import { corner } from '@/theme/metrics';
import { Row, type RowProps } from './Row';

interface ToggleRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'testID'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch. The knob is drawn here because the web's own switch does not mirror. */
export function ToggleRow({ on, onChange, ...row }: ToggleRowProps) {
  const colors = useTheme();
  const filled = { backgroundColor: colors.action, borderColor: colors.action };
  const knob = (
    <View style={[styles.track, on ? { ...filled, justifyContent: 'flex-end' } : { borderColor: colors.control }]}>
      <View
        style={on ? [styles.on, { backgroundColor: colors.card }] : [styles.off, { backgroundColor: colors.control }]}
      />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={knob} />;
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', width: 46, padding: 1, borderWidth: 2, borderRadius: corner.pill },
  on: { width: 22, height: 22, borderRadius: corner.pill },
  off: { width: 14, height: 14, margin: 4, borderRadius: corner.pill },
});
