import { keepPreviousData } from '@tanstack/react-query';

import {
  getArea,
  getAreaByPosition,
  getAreaRanking,
  getAreaStandings,
  listAreaPlaces,
  listMapAreas,
  listUserAreas,
  type AreaDetail,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { isOwnId } from '../../auth/sessionStore';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { getQuery, listQueries, writeQuery } from '../../data/cache';
import {
  definePagedQuery,
  defineQuery,
  DETAIL,
  VIEWPORT_GC_TIME_MS,
} from '../../data/resources';
import { useMapStore } from '../../stores/map';
import { isInBounds, type Position } from '../../utils/geo';
import {
  getId,
  POLL_INTERVAL_MS,
  usePagedResource,
  useResource,
} from '../useResource';

const LOOKUP = 'lookup';

const areaQuery = (areaId: string) =>
  defineQuery({
    type: 'area',
    id: areaId,
    name: DETAIL,
    refresh: 'poll',
    request: signal => getArea({ path: { area_id: areaId }, signal }),
  });

/** Every position in a cached area shares one query, so that walking through it sends no request. */
function areaLookupQuery({ lat, lng }: Position) {
  const cachedQuery = listQueries().find(
    ({ queryKey: [type, , name], state: { data } }) =>
      type === 'area' &&
      name === LOOKUP &&
      !!data &&
      isInBounds({ lat, lng }, (data as AreaDetail).bounds),
  );
  const query = (cachedQuery?.queryKey[3] as Position | undefined) ?? {
    lat,
    lng,
  };
  return defineQuery({
    type: 'area',
    name: LOOKUP,
    parameters: query,
    refresh: 'poll',
    request: signal => getAreaByPosition({ query, signal }),
  });
}

export function useAreaAt(position: Position) {
  return useResource({
    ...areaLookupQuery(position),
    placeholderData: keepPreviousData,
  });
}

/**
 * Also fills the cache of `useArea`, so that the area's page opens with its content. The request is
 * not the query's own, which an invalidation would cancel.
 */
export async function fetchAreaIdAt(position: Position): Promise<string> {
  const target = areaLookupQuery(position);
  if (getQuery(target).isStaleByTime(POLL_INTERVAL_MS)) {
    const query = { lat: position.lat, lng: position.lng };
    writeQuery(target, await readData(getAreaByPosition({ query })));
  }
  const area = getQuery(target).state.data as AreaDetail;
  writeQuery(areaQuery(area.id), area);
  return area.id;
}

export function useArea(areaId: string) {
  return useResource(areaQuery(areaId));
}

export function useAreaRanking(areaId: string) {
  return useResource(
    defineQuery({
      type: 'area',
      id: areaId,
      name: 'ranking',
      refresh: 'poll',
      request: signal => getAreaRanking({ path: { area_id: areaId }, signal }),
    }),
  );
}

export function useAreaPlaces(areaId: string) {
  const path = { area_id: areaId };
  return usePagedResource(
    definePagedQuery({
      type: 'area',
      id: areaId,
      name: 'places',
      refresh: 'poll',
      request: (cursor, signal) =>
        listAreaPlaces({ path, query: { cursor }, signal }),
    }),
    getId,
  );
}

export function useMapAreas() {
  const bounds = useMapStore(state => state.viewport?.bounds);
  return useResource({
    ...defineQuery({
      type: 'area',
      name: 'viewport',
      parameters: bounds,
      refresh: 'poll',
      gcTimeMs: VIEWPORT_GC_TIME_MS,
      request: signal => listMapAreas({ query: bounds!, signal }),
    }),
    enabled: !!bounds,
    placeholderData: keepPreviousData,
  });
}

export function useAreaStandings(origin: Position) {
  return useResource({
    ...defineQuery({
      type: 'area',
      name: 'standings',
      parameters: origin,
      refresh: 'poll',
      gcTimeMs: VIEWPORT_GC_TIME_MS,
      request: signal => getAreaStandings({ query: origin, signal }),
    }),
    placeholderData: keepPreviousData,
  });
}

/** Most recently taken first. `area:taken` announces each change of the viewer's own. */
export function useOwnedAreas(userId: string) {
  const path = { user_id: userId };
  return usePagedResource(
    definePagedQuery({
      type: 'area',
      name: 'owned',
      parameters: userId,
      refresh: isOwnId(userId) ? 'event' : 'poll',
      isStored: isOwnId(userId),
      request: (cursor, signal) =>
        listUserAreas({
          path,
          query: { cursor, limit: MAX_PAGE_SIZE },
          signal,
        }),
    }),
    getId,
  );
}
