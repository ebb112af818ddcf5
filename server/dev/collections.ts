/** An `index` past the end wraps around. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("items must not be empty");
  return item;
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getCyclicItem(items, items.length - 1);
}
