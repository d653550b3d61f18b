/** Keeps each id at its first index, with its last value. */
export function listUniqueById<Item extends { id: string }>(
  items: readonly Item[],
): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}
