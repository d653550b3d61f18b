import type { QueryClient } from '@tanstack/react-query';

import type { PlaceSummary } from '../../api/generated';

function isPlace(value: object, placeId: string): value is PlaceSummary {
  return 'id' in value && value.id === placeId && 'saveKind' in value;
}

function findPlace(value: unknown, placeId: string): PlaceSummary | undefined {
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  if (isPlace(value, placeId)) {
    return value;
  }
  for (const child of Object.values(value)) {
    const place = findPlace(child, placeId);
    if (place) {
      return place;
    }
  }
  return undefined;
}

function mergePlace(
  value: unknown,
  placeId: string,
  changes: Partial<PlaceSummary>,
): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (isPlace(value, placeId)) {
    return { ...value, ...changes };
  }
  if (Array.isArray(value)) {
    return value.map(child => mergePlace(child, placeId, changes));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key,
      mergePlace(child, placeId, changes),
    ]),
  );
}

/** The place from any cached response, so that its sheet can open before its own request ends. */
export function findCachedPlace(
  queryClient: QueryClient,
  placeId: string,
): PlaceSummary | undefined {
  return findPlace(
    queryClient.getQueriesData({}).map(([, data]) => data),
    placeId,
  );
}

/** Changes the place in every cached response that holds it, at any depth. */
export function updateCachedPlace(
  queryClient: QueryClient,
  placeId: string,
  changes: Partial<PlaceSummary>,
): void {
  for (const [queryKey, data] of queryClient.getQueriesData({})) {
    if (findPlace(data, placeId)) {
      queryClient.setQueryData(queryKey, mergePlace(data, placeId, changes));
    }
  }
}
