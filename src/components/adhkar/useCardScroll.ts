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
  const opened = useRef(false);

  function moveTo(place: number, animated: boolean) {
    const top = [...heights.current].reduce((sum, [at, height]) => (at < place ? sum + height : sum), 0);
    scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated });
  }

  const scrollTo = (place: number) => moveTo(place, mayAnimate());

  function open() {
    if (opened.current || heights.current.size <= openAt) return;
    opened.current = true;
    // A frame later the other cards have reported too, and Android knows the content's height.
    requestAnimationFrame(() => moveTo(openAt, false));
  }

  function measure(place: number, { nativeEvent }: LayoutChangeEvent) {
    heights.current.set(place, nativeEvent.layout.height);
    open();
  }

  return { scroller, measure, scrollTo };
}
