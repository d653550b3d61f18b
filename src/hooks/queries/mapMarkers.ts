import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import {
  listCellPlaces,
  listMapMarkers,
  type MapMarkers,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { PERSISTED_QUERY } from '../../auth/queryClient';
import { useMapStore } from '../../stores/map';
import { usePagedQuery } from './paging';

const LAST_MARKERS_KEY = ['lastMapMarkers'];

function useMarkerFilter() {
  return useMapStore(
    useShallow(({ categories, scope }) => ({ category: categories, scope })),
  );
}

/** While a request is pending, failing or offline, `result` is the last one, even after a restart. */
export function useMapMarkers() {
  const queryClient = useQueryClient();
  const viewport = useMapStore(state => state.viewport);
  const filter = useMarkerFilter();
  const parameters = viewport && {
    ...viewport.bounds,
    zoom: viewport.camera.zoom,
    ...filter,
  };

  const query = useQuery({
    queryKey: ['mapMarkers', parameters],
    queryFn: parameters
      ? async ({ signal }) => {
          const result = await readData(
            listMapMarkers({ query: parameters, signal }),
          );
          queryClient.setQueryData(LAST_MARKERS_KEY, result);
          return result;
        }
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
  const lastQuery = useQuery<MapMarkers>({
    queryKey: LAST_MARKERS_KEY,
    queryFn: skipToken,
    ...PERSISTED_QUERY,
  });

  return { query, result: query.data ?? lastQuery.data };
}

export function useCellPlaces(level: number, cells: number[]) {
  const selection = { level, cell: cells, ...useMarkerFilter() };
  return usePagedQuery({
    queryKey: ['cellPlaces', selection],
    fetchPage: (cursor, signal) =>
      listCellPlaces({ query: { ...selection, cursor }, signal }),
  });
}
