/** The hooks through which every query is read. They poll, and overlay the writes in progress. */
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { getErrorCode, isRetryableError } from '../api/errors';
import { applyPatch, type RecordPatch } from '../data/records';
import type { Page, Pages, QueryPolicy, ResourceKey } from '../data/resources';
import { memoizeLatest } from '../utils/memoizeLatest';
import { usePendingPatch } from './usePendingPatch';

export const POLL_INTERVAL_MS = 30_000;
/** A refetch requests each loaded page in turn, so a list that was scrolled further is not polled. */
const MAX_POLLED_PAGE_COUNT = 3;

/** Its `data` is the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Pages<Item>,
  ResourceKey,
  string | null
>;

/** A query of any policy is repeated after a failure that did not take the app offline. */
function getRefetchIntervalMs(isPolled: boolean, error: Error | null) {
  const isDue = isPolled && getErrorCode(error) !== 'not_found';
  return (isDue || isRetryableError(error)) && POLL_INTERVAL_MS;
}

function useIsPolled(policy: QueryPolicy | undefined): boolean {
  return useIsFocused() && policy?.refresh === 'poll';
}

function useRefetchOnFocus(
  isPolled: boolean,
  query: Pick<UseQueryResult, 'isStale'> & {
    refetch(options: { cancelRefetch: boolean }): unknown;
  },
): void {
  const refetchIfStale = useEffectEvent(
    () => query.isStale && query.refetch({ cancelRefetch: false }),
  );
  useEffect(() => {
    if (isPolled) {
      refetchIfStale();
    }
  }, [isPolled]);
}

export function useResource<Data>(
  options: UseQueryOptions<Data, Error, Data, ResourceKey>,
): UseQueryResult<Data> {
  const isPolled = useIsPolled(options.meta);
  const patch = usePendingPatch();
  const query = useQuery({
    ...options,
    select: useCallback(
      (data: Data) => (patch ? applyPatch(data, patch) : data),
      [patch],
    ),
    refetchInterval: ({ state }) => getRefetchIntervalMs(isPolled, state.error),
  });
  useRefetchOnFocus(isPolled, query);
  return query;
}

// Several components read the same response, of up to 10,000 items.
const patchPages = memoizeLatest(
  (pages: Page<unknown>[], patch: RecordPatch | null) =>
    patch ? applyPatch(pages, patch) : pages,
);
const listItems = memoizeLatest(
  (pages: Page<unknown>[], getItemId: (item: unknown) => string) => {
    const items = pages.flatMap(page => page.items);
    return [...new Map(items.map(item => [getItemId(item), item])).values()];
  },
);

/** `getItemId` deduplicates an item whose sort key changed between the requests of two pages. */
export function usePagedResource<Item>(
  options: PagedOptions<Item>,
  getItemId: (item: Item) => string,
): PagedQuery<Item> {
  const isPolled = useIsPolled(options.meta);
  const patch = usePendingPatch();
  const query = useInfiniteQuery({
    ...options,
    select: useCallback(
      ({ pages }: Pages<Item>) =>
        listItems(patchPages(pages, patch), getItemId as never) as Item[],
      [patch, getItemId],
    ),
    refetchInterval: ({ state: { data, error } }) =>
      getRefetchIntervalMs(
        isPolled && (data?.pages.length ?? 0) <= MAX_POLLED_PAGE_COUNT,
        error,
      ),
  });
  useRefetchOnFocus(isPolled, query);
  return query;
}

export const getId = ({ id }: { id: string }) => id;

/** Requests page after page, until the last one or until `maxItemCount` items have loaded. */
export function useAllPages<Item>(
  query: PagedQuery<Item>,
  maxItemCount = Infinity,
): { isComplete: boolean } {
  const { data, hasNextPage, isFetching, isPaused, isError } = query;
  const { fetchNextPage } = query;
  const hasMore = hasNextPage && (data?.length ?? 0) < maxItemCount;
  useEffect(() => {
    if (hasMore && !isFetching && !isPaused && !isError) {
      fetchNextPage();
    }
  }, [hasMore, isFetching, isPaused, isError, fetchNextPage]);
  return { isComplete: !!data && (!hasMore || isPaused) };
}
