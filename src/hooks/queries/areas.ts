import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import {
  getArea,
  getAreaByPosition,
  getAreaRanking,
  listAreaPlaces,
  listMapAreas,
  listUserAreas,
  type AreaDetail,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { useMapStore } from '../../stores/map';
import { isAreaInView } from '../../utils/areaGeometry';
import { isInBounds, type Position } from '../../utils/geo';
import { useSocketEvent } from '../useSocketEvent';
import { usePagedQuery } from './paging';
import { rankingKeys } from './rankings';
import { useRefetchOnFocus } from './refetchOnFocus';

export const areaKeys = {
  all: ['areas'],
  lookups: ['areas', 'lookup'],
  map: ['areas', 'map'],
  area: (areaId: string) => ['areas', 'area', areaId],
  ownedBy: (userId: string) => ['areas', 'ownedBy', userId],
};

/** Every position in one area shares a query, so that walking through it sends no request. */
function buildLookupOptions(queryClient: QueryClient, { lat, lng }: Position) {
  const [cachedKey] =
    queryClient
      .getQueriesData<AreaDetail>({ queryKey: areaKeys.lookups })
      .find(([, area]) => area && isInBounds({ lat, lng }, area.bounds)) ?? [];
  return queryOptions({
    queryKey: cachedKey ?? [...areaKeys.lookups, lat, lng],
    queryFn: ({ signal }) =>
      readData(getAreaByPosition({ query: { lat, lng }, signal })),
  });
}

export function useAreaAt(position: Position) {
  return useQuery({
    ...buildLookupOptions(useQueryClient(), position),
    ...useRefetchOnFocus(),
    placeholderData: keepPreviousData,
  });
}

/** Also fills the cache of `useArea`, so that the area's page opens with its content. */
export async function fetchAreaIdAt(
  queryClient: QueryClient,
  position: Position,
): Promise<string> {
  const area = await queryClient.fetchQuery({
    ...buildLookupOptions(queryClient, position),
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });
  queryClient.setQueryData(areaKeys.area(area.id), area);
  return area.id;
}

export function useArea(areaId: string) {
  return useQuery({
    queryKey: areaKeys.area(areaId),
    queryFn: ({ signal }) =>
      readData(getArea({ path: { area_id: areaId }, signal })),
    ...useRefetchOnFocus(),
  });
}

export function useAreaRanking(areaId: string) {
  return useQuery({
    queryKey: [...areaKeys.area(areaId), 'ranking'],
    queryFn: ({ signal }) =>
      readData(getAreaRanking({ path: { area_id: areaId }, signal })),
    ...useRefetchOnFocus(),
  });
}

export function useAreaPlaces(areaId: string) {
  return usePagedQuery({
    queryKey: [...areaKeys.area(areaId), 'places'],
    fetchPage: (cursor, signal) =>
      listAreaPlaces({ path: { area_id: areaId }, query: { cursor }, signal }),
    refetchesOnFocus: true,
  });
}

export function useMapAreas() {
  const bounds = useMapStore(state => state.viewport?.bounds);
  return useQuery({
    queryKey: [...areaKeys.map, bounds],
    queryFn: bounds
      ? ({ signal }) => readData(listMapAreas({ query: bounds, signal }))
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}

/** Most recently taken first. */
export function useOwnedAreas(userId: string) {
  return usePagedQuery({
    queryKey: areaKeys.ownedBy(userId),
    fetchPage: (cursor, signal) =>
      listUserAreas({
        path: { user_id: userId },
        query: { cursor, limit: MAX_PAGE_SIZE },
        signal,
      }),
  });
}

/** Every change of owner in the world arrives here, so only the affected queries are refetched. */
export function useAreaSync(viewerId: string): void {
  const queryClient = useQueryClient();

  useSocketEvent('auth:ok', () =>
    queryClient.invalidateQueries({ queryKey: areaKeys.all }),
  );

  useSocketEvent('area:taken', ({ areaId, bounds, isViewerOwner }) => {
    const { viewport } = useMapStore.getState();
    const isInView = viewport && isAreaInView(bounds, viewport.bounds);
    queryClient.invalidateQueries({ queryKey: areaKeys.area(areaId) });
    queryClient.invalidateQueries({
      queryKey: areaKeys.lookups,
      predicate: ({ queryKey }) =>
        queryClient.getQueryData<AreaDetail>(queryKey)?.id === areaId,
    });
    queryClient.invalidateQueries(
      { queryKey: areaKeys.map, refetchType: isInView ? 'active' : 'none' },
      // A zoomed-out map may get events faster than responses.
      { cancelRefetch: false },
    );
    if (isViewerOwner) {
      queryClient.invalidateQueries({ queryKey: areaKeys.ownedBy(viewerId) });
      queryClient.invalidateQueries({ queryKey: rankingKeys.all });
    }
  });
}
