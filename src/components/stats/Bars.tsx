import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WithSkia } from '@/components/ui/WithSkia';
import { isMet, type Progress } from '@/lib/tracking/progress';
import { useTheme } from '@/theme/appearance';

const BARS_HEIGHT = 104;
const LINE = 2;
const BAR_WIDTH = 20;

/** One bar for each total, the first on the right, each crossed by a line at its goal. */
export function Bars({ totals }: { totals: readonly Progress[] }) {
  const colors = useTheme();
  const [width, setWidth] = useState(0);
  const highest = Math.max(...totals.flatMap(({ done, goal }) => [done, goal]));
  const yOf = (value: number) => BARS_HEIGHT - LINE - (value / highest) * (BARS_HEIGHT - 2 * LINE);
  const column = width / totals.length;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.frame}>
      <WithSkia>
        {({ Canvas, Group, Rect, RoundedRect }) => (
          <View aria-hidden>
            <Canvas style={{ width, height: BARS_HEIGHT }}>
              <Rect x={0} y={BARS_HEIGHT - LINE} width={width} height={LINE} color={colors.outline} />
              {totals.map((total, at) => {
                const left = width - (at + 1) * column;
                return (
                  <Group key={at}>
                    <RoundedRect
                      r={3}
                      x={left + (column - BAR_WIDTH) / 2}
                      y={yOf(total.done)}
                      width={BAR_WIDTH}
                      height={yOf(0) - yOf(total.done)}
                      color={isMet(total) ? colors.success : colors.action}
                    />
                    <Rect x={left} y={yOf(total.goal) - 1} width={column} height={1} color={colors.control} />
                  </Group>
                );
              })}
            </Canvas>
          </View>
        )}
      </WithSkia>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { minHeight: BARS_HEIGHT, overflow: 'hidden' } });
