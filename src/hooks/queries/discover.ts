import { useState } from 'react';

import { listDiscoverPlaces } from '../../api/generated';
import { definePagedQuery } from '../../data/resources';
import type { Position } from '../../utils/geo';
import { getId, usePagedResource } from '../useResource';
import type { PlaceFilter } from './mapMarkers';
import { usePlaceRefresh } from './summaries';

const PAGE_SIZE = 15;
/** A resume after this long starts a new feed. */
const FEED_LIFETIME_MS = 30 * 60_000;

/** A refetch would rank the feed again, so its cards are refreshed in place instead. */
export function useDiscoverPlaces(
  origin: Position | null,
  filter: PlaceFilter,
) {
  const parameters = { ...origin, ...filter };
  const [isEmpty, setIsEmpty] = useState(false);
  const query = usePagedResource(
    {
      ...definePagedQuery({
        type: 'map',
        name: 'discover',
        parameters,
        refresh: isEmpty ? 'poll' : 'manual',
        request: (cursor, signal) =>
          listDiscoverPlaces({
            query: { ...parameters, cursor, limit: PAGE_SIZE },
            signal,
          }),
      }),
      ...(!isEmpty && {
        staleTime: FEED_LIFETIME_MS,
        refetchOnReconnect: false,
      }),
    },
    getId,
  );
  if (isEmpty !== (query.data?.length === 0)) {
    setIsEmpty(!isEmpty);
  }
  usePlaceRefresh(query.data, query.dataUpdatedAt);
  return query;
}
