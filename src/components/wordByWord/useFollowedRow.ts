import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

/** Scrolls to each row as it becomes current, as long as the one before it is still in view. */
export function useFollowedRow(current: number | undefined) {
  const scroller = useRef<ScrollView>(null);
  const rows = useRef<LayoutRectangle[]>([]);
  const view = useRef({ top: 0, height: 0 });
  const previous = useRef<number>(undefined);

  useEffect(() => {
    if (current === undefined) return;
    const row = rows.current[current];
    const last = rows.current[previous.current ?? current];
    previous.current = current;
    if (!row || !last) return;
    const { top, height } = view.current;
    const followed = last.y + last.height > top && last.y < top + height;
    const inFullView = row.y >= top && row.y + row.height <= top + height;
    if (followed && !inFullView) scroller.current?.scrollTo({ y: row.y, animated: false });
  }, [current]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (view.current.height = nativeEvent.layout.height),
  };
  const measureRow = (index: number, { nativeEvent }: LayoutChangeEvent) => (rows.current[index] = nativeEvent.layout);

  return { scroller, scrollProps, measureRow };
}
