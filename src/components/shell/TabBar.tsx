import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { MiniPlayer } from '@/components/listen/MiniPlayer';
import { prepareReader } from '@/components/reader/prepareReader';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { corner, gap } from '@/theme/metrics';

const TABS = [
  { route: 'index', icon: 'home', label: common.tabs.home },
  { route: 'quran', icon: 'book', label: common.tabs.quran },
  { route: 'adhkar', icon: 'sunny', label: common.tabs.adhkar },
  { route: 'listen', icon: 'headset', label: common.tabs.listen },
  { route: 'more', icon: 'grid', label: common.tabs.more },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const colors = useTheme();

  function open(route: (typeof TABS)[number]['route']) {
    navigation.navigate(route);
    // Whoever turns to the index is about to read.
    if (route === 'quran') prepareReader();
  }

  return (
    <View>
      <MiniPlayer />
      <View style={[styles.edge, { borderColor: colors.outline }]}>
        <View role="tablist" style={[layout.column, styles.tabs]}>
          {TABS.map(({ route, icon, label }) => {
            const selected = state.routes[state.index]?.name === route;
            const tone = selected ? 'action' : 'textSecondary';
            return (
              <Touchable key={route} role="tab" aria-selected={selected} onPress={() => open(route)} style={styles.tab}>
                <View style={[styles.pill, selected && { backgroundColor: colors.actionTint }]}>
                  <Icon name={selected ? icon : `${icon}-outline`} tone={tone} />
                </View>
                <Text variant="smallest" tone={tone} align="center" maxFontSizeMultiplier={1.2}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: gap[8], paddingBottom: gap[4] },
  pill: { paddingHorizontal: gap[16], paddingVertical: 3, borderRadius: corner.pill },
});
