import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { PERSISTED_QUERY } from '../../auth/queryClient';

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
};

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): PagedQuery<Item> {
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
  });
}
