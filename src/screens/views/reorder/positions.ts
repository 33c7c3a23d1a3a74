/** The top of each item in a column of `heights`, followed by the column's end. */
export function getItemTops(heights: readonly number[], gap: number): number[] {
  let top = 0;
  return [0, ...heights.map(height => (top += height + gap))];
}

export function findNearestIndex(tops: readonly number[], top: number): number {
  'worklet';
  const distances = tops.map(candidate => Math.abs(candidate - top));
  return distances.indexOf(Math.min(...distances));
}

export function moveItem<Item>(
  items: readonly Item[],
  item: Item,
  toIndex: number,
): Item[] {
  const movedItems = items.filter(other => other !== item);
  movedItems.splice(toIndex, 0, item);
  return movedItems;
}
