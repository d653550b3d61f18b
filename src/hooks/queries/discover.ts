import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { listDiscoverPlaces, type DiscoverPlace } from '../../api/generated';
import { readData } from '../../api/httpClient';
import type { Position } from '../../utils/geo';
import { listUniqueById } from '../../utils/listUniqueById';
import type { Page, PagedQuery } from './paging';

const PAGE_SIZE = 15;
/** A refetch ranks the feed again, which moves cards, so a short absence does not cause one. */
const FEED_STALE_TIME_MS = 30 * 60_000;

/** A place whose score fell between two requests is in both pages. */
function listUniquePlaces({ pages }: InfiniteData<Page<DiscoverPlace>>) {
  return listUniqueById(pages.flatMap(page => page.items));
}

export function useDiscoverPlaces(
  origin: Position | null,
): PagedQuery<DiscoverPlace> {
  return useInfiniteQuery({
    queryKey: ['discover', origin],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        listDiscoverPlaces({
          query: { ...origin, cursor, limit: PAGE_SIZE },
          signal,
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: listUniquePlaces,
    staleTime: FEED_STALE_TIME_MS,
  });
}
