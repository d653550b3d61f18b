import type { QueryClient } from '@tanstack/react-query';

import type { PlaceSummary } from '../../api/generated';
import { findCachedRecord, updateCachedRecords } from './cachedRecords';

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

/** Changes the place in every cached response that holds it, at any depth. */
export function updateCachedPlace(
  queryClient: QueryClient,
  placeId: string,
  changes: Partial<PlaceSummary>,
): void {
  updateCachedRecords(queryClient, createPlaceGuard(placeId), changes);
}
