import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { mayAnimate } from '@/lib/device/motion';
import { gap } from '@/theme/metrics';
import { COUNTER_HEIGHT } from './DhikrCard';

// The counter just finished stays in sight above the next card.
const HEADROOM = COUNTER_HEIGHT + gap[32];

/** Scrolls a column of cards with no gaps between them. Offsets are sums of heights, since browsers report no moves. */
export function useCardScroll(openAt: number) {
  const scroller = useRef<ScrollView>(null);
  const heights = useRef(new Map<number, number>());
  const movedOn = useRef(false);

  function moveTo(place: number, animated: boolean) {
    const top = [...heights.current].reduce((sum, [at, height]) => (at < place ? sum + height : sum), 0);
    scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated });
  }

  function scrollTo(place: number) {
    movedOn.current = true;
    moveTo(place, mayAnimate());
  }

  function measure(place: number, { nativeEvent }: LayoutChangeEvent) {
    const { height } = nativeEvent.layout;
    if (height === 0 || height === heights.current.get(place)) return;
    heights.current.set(place, height);
    // A card of ayat grows once it knows its width, so each change above the opening card aims again.
    // The frame's wait lets Android learn the content's height.
    if (!movedOn.current && place < openAt) requestAnimationFrame(() => moveTo(openAt, false));
  }

  return { scroller, measure, scrollTo };
}
