import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';

const EXTRA_ITEM_COUNT = 30;

/**
 * A hidden screen may be laid out at zero size, where every item fits and FlashList mounts thousands.
 * These list props end an unfocused list shortly after its last visible item.
 */
export function useBoundedItems<Item>(allItems: Item[]) {
  const isFocused = useIsFocused();
  const lastIndexRef = useRef(0);
  const items = useMemo(
    () =>
      isFocused
        ? allItems
        : allItems.slice(0, lastIndexRef.current + EXTRA_ITEM_COUNT),
    [allItems, isFocused],
  );

  function onViewableItemsChanged({
    viewableItems,
  }: {
    viewableItems: ViewToken<Item>[];
  }) {
    if (isFocused) {
      lastIndexRef.current = viewableItems.at(-1)?.index ?? 0;
    }
  }

  return { items, onViewableItemsChanged };
}
