import type { QueryClient } from '@tanstack/react-query';

import type { MapMarker, PlaceSummary } from '../../api/generated';
import {
  findCachedRecord,
  removeCachedRecords,
  updateCachedRecords,
} from './cachedRecords';

function createPlaceGuard(placeId: string) {
  return (value: object): value is PlaceSummary =>
    'id' in value && value.id === placeId && 'saveKind' in value;
}

/** The place from any cached response, so that its sheet can open before its own request ends. */
export function findCachedPlace(
  queryClient: QueryClient,
  placeId: string,
): PlaceSummary | undefined {
  return findCachedRecord(queryClient, createPlaceGuard(placeId));
}

/** A marker of the Explore map, which holds only the place's title and photo. */
export function findCachedMarker(
  queryClient: QueryClient,
  placeId: string,
): MapMarker | undefined {
  return findCachedRecord(
    queryClient,
    (value): value is MapMarker =>
      'placeId' in value && value.placeId === placeId && 'cell' in value,
  );
}

/** Removes the place from every cached list, including those that are never refetched. */
export function removeCachedPlace(
  queryClient: QueryClient,
  placeId: string,
): void {
  removeCachedRecords(queryClient, createPlaceGuard(placeId));
}

/** Changes the place in every cached response that holds it, at any depth. */
export function updateCachedPlace(
  queryClient: QueryClient,
  placeId: string,
  changes: Partial<PlaceSummary>,
): void {
  updateCachedRecords(queryClient, createPlaceGuard(placeId), changes);
}
