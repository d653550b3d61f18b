import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { updateCachedRecords } from './cachedRecords';

type Options<Item> = {
  queryKey: QueryKey;
  sendChange(next: Item): Promise<unknown>;
};

/** Replaces one item of a paged query at once, and restores it if the request fails. */
export function usePagedItemMutation<Item extends { id: string }>({
  queryKey,
  sendChange,
}: Options<Item>) {
  const queryClient = useQueryClient();

  function replaceItem(item: Item) {
    const isSameItem = (value: object): value is Item =>
      'id' in value && value.id === item.id;
    updateCachedRecords(queryClient, isSameItem, item);
  }

  return useMutation({
    // One scope sends quick taps in order.
    scope: { id: JSON.stringify(queryKey) },
    mutationFn: ({ next }: { previous: Item; next: Item }) => sendChange(next),
    onMutate: async ({ next }) => {
      // A refetch that began before the tap would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      replaceItem(next);
    },
    onError: (_error, { previous }) => {
      replaceItem(previous);
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
