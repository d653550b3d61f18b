/** Chooses the items that fit in `availableWidth`: selected ones first, returned in their own order. */
export function listFittingItems<Item>(
  items: readonly Item[],
  selectedItems: readonly Item[],
  getWidth: (item: Item) => number,
  availableWidth: number,
): Item[] {
  const isSelected = (item: Item) => selectedItems.includes(item);
  const fittingItems = new Set<Item>();
  let remainingWidth = availableWidth;
  for (const item of [
    ...items.filter(isSelected),
    ...items.filter(other => !isSelected(other)),
  ]) {
    remainingWidth -= getWidth(item);
    if (remainingWidth >= 0) {
      fittingItems.add(item);
    }
  }
  return items.filter(item => fittingItems.has(item));
}
