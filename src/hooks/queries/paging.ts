import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { PERSISTED_QUERY } from '../../auth/queryClient';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { useRefetchOnFocus } from './refetchOnFocus';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Its `data` is the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage(
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<{ data: Page<Item> }>;
  isEnabled?: boolean;
  isPersisted?: boolean;
  /** Shows the previous key's items while a new key loads. */
  keepsPreviousData?: boolean;
  /** For items that other users change. See `useRefetchOnFocus`. */
  refetchesOnFocus?: boolean;
};

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): PagedQuery<Item> {
  const focusOptions = useRefetchOnFocus();
  return useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await options.fetchPage(pageParam ?? undefined, signal)).data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    ...(options.isPersisted && PERSISTED_QUERY),
    ...(options.refetchesOnFocus && focusOptions),
  });
}

/** Requests page after page, until the last one or until `maxItemCount` items have arrived. */
export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor?: string;
    limit: number;
  }) => Promise<{ data: Page<Item> }>,
  maxItemCount = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < maxItemCount);
  return items;
}
