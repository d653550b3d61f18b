/** Lets a large collection request only the records that have changed since its last response. */
import type { Query } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '../config/limits';
import { getEtag } from './conditionalRequests';
import { queryClient } from './queryClient';
import {
  definePagedQuery,
  type Definition,
  type Page,
  type Pages,
  type ResourceKey,
} from './resources';

/** Null means that any record may have changed. */
const changedIdsByQuery = new WeakMap<Query, Set<string> | null>();

/** An undefined id stands for every record. */
export function addChangedIds(query: Query, ids: (string | undefined)[]): void {
  const previousIds = changedIdsByQuery.get(query);
  const changedIds = new Set([...(previousIds ?? []), ...ids]);
  const isUnbounded =
    previousIds === null ||
    changedIds.has(undefined) ||
    changedIds.size > MAX_PAGE_SIZE;
  changedIdsByQuery.set(
    query,
    isUnbounded ? null : (changedIds as Set<string>),
  );
}

/** Null if the whole collection must be requested, also for a refetch that no change caused. */
function listChangedIds(queryKey: ResourceKey): string[] | null {
  const query = queryClient.getQueryCache().find({ queryKey });
  const ids = query?.state.data !== undefined && changedIdsByQuery.get(query);
  return ids ? [...ids] : null;
}

/** Replaces the items with `ids` by `changedItems`, which lack those that left the collection. */
function mergeChangedItems<Item extends { id: string }>(
  items: readonly Item[],
  ids: readonly string[],
  changedItems: readonly Item[],
  isBefore: (first: Item, second: Item) => boolean,
): Item[] {
  const idSet = new Set(ids);
  const mergedItems = items.filter(item => !idSet.has(item.id));
  for (const item of changedItems) {
    const index = mergedItems.findIndex(other => isBefore(item, other));
    mergedItems.splice(index < 0 ? mergedItems.length : index, 0, item);
  }
  return mergedItems;
}

/** The default structural sharing compares by index, so it would copy every item after an inserted one. */
function keepUnchangedData(previous: unknown, next: unknown): unknown {
  const etag = getEtag(next);
  return etag && etag === getEtag(previous) ? previous : next;
}

/**
 * A collection in one page that is too large to request after each change. After changes that name
 * their records, `request` gets those `ids`, and its items are merged into the cached page.
 */
export function defineIncrementalQuery<Item extends { id: string }>(
  definition: Definition & {
    request(
      ids: string[] | undefined,
      signal: AbortSignal,
    ): Promise<{ data: Page<Item> }>;
    /** The server's order. */
    isBefore(first: Item, second: Item): boolean;
  },
) {
  const options = definePagedQuery<Item>({
    ...definition,
    async request(_cursor, signal): Promise<{ data: Page<Item> }> {
      const { queryKey } = options;
      const ids = listChangedIds(queryKey);
      const { data } = await definition.request(ids ?? undefined, signal);
      if (!ids) {
        return { data };
      }
      const cached = queryClient.getQueryData<Pages<Item>>(queryKey);
      const items = mergeChangedItems(
        cached?.pages[0]?.items ?? [],
        ids,
        data.items,
        definition.isBefore,
      );
      return { data: { ...data, items } };
    },
  });
  return {
    ...options,
    structuralSharing: keepUnchangedData,
  } as typeof options;
}

// A change cancels the request in flight, so a request that succeeds has covered every change.
queryClient.getQueryCache().subscribe(event => {
  if (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    !event.action.manual
  ) {
    changedIdsByQuery.delete(event.query);
  }
});
