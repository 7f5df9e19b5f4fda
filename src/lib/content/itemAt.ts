/** An item that must exist: a miss is a fault in the code or the content, not a case to handle. */
export function itemAt<T>(items: ArrayLike<T>, index: number): T {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No item ${index} among ${items.length}`);
  return item;
}

/** The index of the last of the ascending `starts` that is at most `value`, or 0 when none is. */
export function indexOfSpan(starts: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = starts.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (itemAt(starts, middle) <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}
