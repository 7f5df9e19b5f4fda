import { useEffect, useState } from 'react';

const PAUSE_MS = 50;

/** How many of `total` parts to draw: `first` at once, then one more after each pause, so the top shows early. */
export function useGrowingCount(first: number, total: number): number {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return undefined;
    const timer = setTimeout(() => setCount(count + 1), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, total]);
  return Math.min(count, total);
}
