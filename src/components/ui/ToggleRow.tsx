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
  const knob = (
    <View style={[styles.track, { backgroundColor: on ? colors.action : colors.control }, on && styles.on]}>
      <View style={[styles.knob, { backgroundColor: colors.card }]} />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={knob} />;
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', width: 46, padding: 3, borderRadius: corner.pill },
  on: { justifyContent: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: corner.pill },
});
