import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  listCellPlaces,
  listMapMarkers,
  type Category,
  type MapMarkers,
  type OwnerScope,
} from '../../api/generated';
import { writeQuery } from '../../data/cache';
import {
  definePagedQuery,
  defineQuery,
  VIEWPORT_GC_TIME_MS,
} from '../../data/resources';
import { useMapStore } from '../../stores/map';
import { getId, usePagedResource, useResource } from '../useResource';

/** The latest unfiltered response, for an offline restart. Only `useMapMarkers` writes it. */
const lastMarkersQuery = () =>
  defineQuery<MapMarkers | null>({
    type: 'map',
    name: 'lastMarkers',
    refresh: 'manual',
    isStored: true,
    request: async () => ({ data: null }),
  });

export type PlaceFilter = { category: Category[]; scope: OwnerScope };

export function useMarkerFilter(): PlaceFilter {
  return useMapStore(
    useShallow(({ categories, scope }) => ({ category: categories, scope })),
  );
}

/** While a request is paused or has failed, `result` is the last one for the same filter. */
export function useMapMarkers() {
  const viewport = useMapStore(state => state.viewport);
  const filter = useMarkerFilter();
  const isFiltered = filter.scope !== 'all' || filter.category.length > 0;
  const parameters = viewport && {
    ...viewport.bounds,
    zoom: viewport.camera.zoom,
    ...filter,
  };
  const query = useResource({
    ...defineQuery({
      type: 'map',
      name: 'markers',
      parameters,
      refresh: 'poll',
      gcTimeMs: VIEWPORT_GC_TIME_MS,
      async request(signal) {
        const response = await listMapMarkers({ query: parameters!, signal });
        if (!isFiltered) {
          writeQuery(lastMarkersQuery(), response.data);
        }
        return response;
      },
    }),
    enabled: !!parameters,
    placeholderData: keepPreviousData,
  });
  const lastMarkers = useResource({
    ...lastMarkersQuery(),
    enabled: false,
  }).data;

  const [answeredFilter, setAnsweredFilter] = useState(filter);
  if (
    query.isSuccess &&
    !query.isPlaceholderData &&
    answeredFilter !== filter
  ) {
    setAnsweredFilter(filter);
  }
  const isOutdated =
    query.isPlaceholderData && query.isPaused && answeredFilter !== filter;
  const fallback = isFiltered ? undefined : (lastMarkers ?? undefined);
  return { query, result: isOutdated ? fallback : (query.data ?? fallback) };
}

export function useCellPlaces(level: number, cells: number[]) {
  const selection = { level, cell: cells, ...useMarkerFilter() };
  return usePagedResource(
    definePagedQuery({
      type: 'map',
      name: 'cellPlaces',
      parameters: selection,
      refresh: 'poll',
      request: (cursor, signal) =>
        listCellPlaces({ query: { ...selection, cursor }, signal }),
    }),
    getId,
  );
}
