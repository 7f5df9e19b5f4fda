import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { homeText } from '@/strings/home';
import { gap } from '@/theme/metrics';

const SHORTCUTS = [
  { name: 'prayer', icon: 'time-outline' },
  { name: 'qibla', icon: 'compass-outline' },
  { name: 'tasbih', icon: 'beads' },
  { name: 'adhkar', icon: 'sunny-outline' },
  { name: 'stats', icon: 'bar-chart-outline' },
  { name: 'learn', icon: 'library-outline' },
] as const;

export function Shortcuts() {
  return (
    <Card>
      <View style={styles.grid}>
        {SHORTCUTS.map(({ name, icon }) => (
          <Touchable key={name} onPress={() => router.navigate(`/${name}`)} style={styles.shortcut}>
            <View style={styles.icon}>
              <Icon name={icon} size={26} tone="action" />
            </View>
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
              {homeText.shortcuts[name]}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: gap[4] },
  icon: { height: 28, justifyContent: 'center' },
  shortcut: { width: '33.33%', alignItems: 'center', gap: gap[4], paddingVertical: gap[12] },
});
