export function createRange(count: number): number[] {
  return [...Array(count).keys()];
}

/** Returns the item at `index` modulo the array length. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`no item at index ${index} in an array of length ${items.length}`);
  return item;
}
