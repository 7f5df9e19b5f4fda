import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

interface Look {
  size: number;
  color: string;
}

const BEAD_ANGLES = Array.from({ length: 9 }, (_, at) => at * 40);

function Beads({ size, color }: Look) {
  const bead = size * 0.17;
  const shape = {
    position: 'absolute',
    width: bead,
    height: bead,
    borderRadius: bead,
    backgroundColor: color,
  } as const;
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center' }}>
      {BEAD_ANGLES.map((angle) => (
        <View
          key={angle}
          style={[shape, { top: size * 0.32, transform: [{ rotate: `${angle}deg` }, { translateY: size * 0.31 }] }]}
        />
      ))}
      <View style={[shape, { bottom: 0, width: bead * 0.6, height: size * 0.2 }]} />
    </View>
  );
}

function SunOnHorizon({ name, size, color }: Look & { name: 'sunny' | 'sunny-outline' }) {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <View style={{ height: size * 0.64, overflow: 'hidden' }}>
        <Ionicons name={name} size={size} color={color} style={{ position: 'absolute', top: 0 }} />
      </View>
      <View style={{ height: size / 16, borderRadius: size, backgroundColor: color }} />
    </View>
  );
}

/** What the icon font lacks. */
export const DRAWN_ICONS = {
  beads: Beads,
  sunrise: (look: Look) => <SunOnHorizon name="sunny-outline" {...look} />,
  sunset: (look: Look) => <SunOnHorizon name="sunny" {...look} />,
};
