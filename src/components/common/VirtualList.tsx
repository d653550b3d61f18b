import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';

const EXTRA_ITEM_COUNT = 30;

export type VirtualListProps<Item> = FlashListProps<Item>;

/**
 * A FlashList that ends shortly after its last visible item while its screen is not focused. Android
 * hides an inactive tab with `display: none`, where each item measures 0 and FlashList mounts them all.
 */
export function VirtualList<Item>({
  data,
  onEndReached,
  onViewableItemsChanged,
  ...props
}: VirtualListProps<Item>) {
  const isFocused = useIsFocused();
  const lastIndexRef = useRef(0);
  const items = useMemo(() => {
    // FlashList's viewability timer reads `data` without a check, and throws if it is undefined.
    const allItems = data ?? [];
    return isFocused
      ? allItems
      : allItems.slice(0, lastIndexRef.current + EXTRA_ITEM_COUNT);
  }, [data, isFocused]);

  return (
    <FlashList
      {...props}
      data={items}
      onEndReached={isFocused ? onEndReached : undefined}
      onViewableItemsChanged={info => {
        if (isFocused) {
          lastIndexRef.current = info.viewableItems.at(-1)?.index ?? 0;
          onViewableItemsChanged?.(info);
        }
      }}
    />
  );
}
