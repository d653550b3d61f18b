import { notifyManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import type { PlaceSummary } from '../../api/generated';
import { listQueries } from '../../data/cache';
import { queryClient } from '../../data/queryClient';
import { applyPatch, listRecords } from '../../data/records';
import { usePendingPatch } from '../usePendingPatch';

type ContainerType = 'list' | 'plan';

const isPlace = (value: object): value is PlaceSummary => 'saveKind' in value;

const subscribeToCache = (onChange: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

const listStoredQueries = (type: ContainerType) =>
  listQueries().filter(
    ({ queryKey, meta }) =>
      queryKey[0] === type && queryKey[1] !== null && meta?.isStored,
  );

/**
 * The places of each list or plan of the offline set, by its id. It mounts no query, since the
 * offline set skips mounted ones.
 */
export function useStoredPlaces(
  type: ContainerType,
): Map<string, PlaceSummary[]> {
  const patch = usePendingPatch();
  const revision = useSyncExternalStore(subscribeToCache, () =>
    listStoredQueries(type)
      .map(({ queryHash, state }) => `${queryHash}${state.dataUpdateCount}`)
      .join(),
  );
  return useMemo(() => {
    const placesById = new Map<string, PlaceSummary[]>();
    for (const { queryKey, state } of revision ? listStoredQueries(type) : []) {
      const id = queryKey[1] as string;
      const places = listRecords(state.data, isPlace);
      placesById.set(id, [
        ...(placesById.get(id) ?? []),
        ...(patch ? applyPatch(places, patch) : places),
      ]);
    }
    return placesById;
  }, [type, revision, patch]);
}
