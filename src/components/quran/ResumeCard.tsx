import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, ONWARD } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { placeLink } from '@/lib/quran/links';
import { earlierPlaces, readingPlaces, type Place } from '@/lib/quran/places';
import { citation } from '@/lib/quran/quotation';
import { idOf } from '@/lib/quran/structure';
import { useStored } from '@/lib/storage/useStored';
import { common } from '@/strings/common';
import { quran } from '@/strings/quran';
import { useTheme } from '@/theme/appearance';
import { corner, gap, size } from '@/theme/metrics';
import { ayahLabel, pageLabel } from './placeLabels';

const BEGINNING = { surah: 1, ayah: 1 };
const EARLIER_SHOWN = 3;

function EarlierPlaces({ places }: { places: Place[] }) {
  const colors = useTheme();
  return (
    <View role="group" aria-label={quran.index.earlier} style={[styles.earlier, { borderColor: colors.outline }]}>
      <Icon name="time-outline" size={18} tone="textQuiet" />
      {places.map((place) => (
        <Touchable
          key={place.updatedAt + idOf(place)}
          onPress={() => router.push(placeLink(place))}
          style={styles.place}
        >
          <Text variant="caption" tone="action">
            {citation(idOf(place))}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Opens the last position, and keeps earlier readings one tap away. It loads no Quran text. */
export function ResumeCard() {
  const colors = useTheme();
  const places = useStored(readingPlaces);
  const [last] = places;
  const id = idOf(last ?? BEGINNING);
  const earlier = earlierPlaces(places, EARLIER_SHOWN);

  return (
    <Card>
      <Touchable
        testID="resume"
        onPress={() => router.push(placeLink(last ?? BEGINNING))}
        style={styles.resume}
        pressedStyle={{ backgroundColor: colors.actionTint }}
      >
        <View style={[styles.badge, { backgroundColor: colors.action }]}>
          <Icon name="book" tone="onAction" />
        </View>
        <View style={layout.fill}>
          <Text variant="caption" tone="textSecondary">
            {common.facts(last ? quran.index.resume : quran.index.begin, pageLabel(id))}
          </Text>
          <Text variant="strong">{ayahLabel(id)}</Text>
        </View>
        <Icon name={ONWARD} size={18} tone="textQuiet" />
      </Touchable>
      {earlier.length > 0 && <EarlierPlaces places={earlier} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  resume: { ...layout.row, gap: gap[12], paddingHorizontal: gap[16], paddingVertical: gap[12] },
  badge: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
  },
  earlier: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: gap[16],
    borderTopWidth: 1,
  },
  place: { justifyContent: 'center', minHeight: size.target, paddingHorizontal: gap[12] },
});
