import type { FlashListRef } from '@shopify/flash-list';
import type { Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { MushafText } from '@/lib/quran/words';
import type { Place } from '@/lib/search/references';
import type { Hit, Rank } from '@/lib/search/search';
import { searchStrings } from '@/strings/search';
import { useTheme } from '@/theme/appearance';
import { gap, size } from '@/theme/metrics';
import { HitRow } from './HitRow';
import { PlaceRow } from './PlaceRow';

interface HitListProps {
  text: MushafText;
  /** The list returns to its top when this changes. */
  typed: string;
  places: Place[];
  hits: Hit[];
  onOpen: (link: Href) => void;
  /** Given when there are more hits than these. */
  onSeeMore: (() => void) | undefined;
}

export function HitList({ text, typed, places, hits, onOpen, onSeeMore }: HitListProps) {
  const list = useRef<FlashListRef<Place | Hit>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  function renderItem({ item, index }: { item: Place | Hit; index: number }) {
    if ('kind' in item) return <PlaceRow place={item} onOpen={onOpen} />;
    return (
      <>
        {item.rank !== hits[index - places.length - 1]?.rank && <RankHeading rank={item.rank} />}
        <HitRow text={text} hit={item} onOpen={onOpen} />
      </>
    );
  }

  return (
    <List
      ref={list}
      testID="search-results"
      data={[...places, ...hits]}
      getItemType={(item) => ('kind' in item ? 'place' : 'hit')}
      keyExtractor={(item) => ('kind' in item ? `${item.kind} ${item.number}` : String(item.id))}
      renderItem={renderItem}
      ListFooterComponent={
        onSeeMore && (
          <View style={styles.footer}>
            <Banner text={searchStrings.cappedHint} action={{ label: searchStrings.chooseSurah, run: onSeeMore }} />
          </View>
        )
      }
    />
  );
}

/** Says how the hits below it differ from what was typed. */
function RankHeading({ rank }: { rank: Rank }) {
  const colors = useTheme();
  if (rank === 'whole' || rank === 'reference') return null;
  return (
    <View style={[layout.margins, styles.heading, { backgroundColor: colors.recessed }]}>
      <Text role="heading" variant="label" tone="textSecondary">
        {searchStrings.ranks[rank]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: gap[8] }, footer: { padding: size.pageMargin } });
