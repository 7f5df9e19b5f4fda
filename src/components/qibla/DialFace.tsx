import type { SkiaModule } from '@/components/ui/WithSkia';
import { RADIANS_PER_DEGREE } from '@/lib/places/distance';
import { useTheme } from '@/theme/appearance';

const TICK_ANGLES = Array.from({ length: 24 }, (_, at) => at * 15);
// Black with a gold band in any theme, or it would not be recognised.
const KAABA = { side: 20, cloth: '#1a1712', band: '#e0b45c', ground: '#fffdf8', halo: 19 };

interface DialFaceProps {
  skia: SkiaModule;
  diameter: number;
  bearing: number;
  aligned: boolean;
}

/** The dial with north at its top, and a needle towards the Kaaba. */
export function DialFace({ skia, diameter, bearing, aligned }: DialFaceProps) {
  const colors = useTheme();
  const { Canvas, Circle, Group, Line, Rect, RoundedRect } = skia;
  const radius = diameter / 2;
  const centre = { x: radius, y: radius };
  const below = (depth: number) => ({ x: radius, y: depth });
  const turned = (degrees: number) => ({ origin: centre, transform: [{ rotate: degrees * RADIANS_PER_DEGREE }] });
  const accent = aligned ? colors.success : colors.current;
  const tip = below(Math.max(radius * 0.44, 66));
  const kaaba = { x: radius - KAABA.side / 2, y: tip.y - KAABA.side / 2, width: KAABA.side };

  return (
    <Canvas style={{ width: diameter, height: diameter }}>
      <Circle c={centre} r={radius - 2} color={aligned ? colors.successTint : colors.card} />
      <Circle c={centre} r={radius - 2} style="stroke" strokeWidth={2} color={aligned ? accent : colors.outline} />
      {TICK_ANGLES.map((angle) => (
        <Group key={angle} {...turned(angle)}>
          <Line p1={below(7)} p2={below(angle % 90 === 0 ? 19 : 13)} strokeWidth={2} color={colors.control} />
        </Group>
      ))}
      <Group {...turned(bearing)}>
        <Line p1={centre} p2={tip} strokeWidth={3} color={accent} />
        <Circle c={tip} r={KAABA.halo} color={KAABA.ground} />
        <Circle c={tip} r={KAABA.halo} style="stroke" strokeWidth={3} color={accent} />
        <RoundedRect {...kaaba} height={KAABA.side} r={2} color={KAABA.cloth} />
        <Rect {...kaaba} y={kaaba.y + 5} height={3} color={KAABA.band} />
      </Group>
      <Circle c={centre} r={6} color={accent} />
    </Canvas>
  );
}
