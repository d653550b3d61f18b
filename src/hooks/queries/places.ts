import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getErrorCode } from '../../api/errors';
import {
  deletePlace,
  getPlace,
  getPlaceAllowance,
  listDuplicateCandidates,
  updatePlace,
  type MapMarker,
  type PlaceDetail,
  type PlaceSummary,
  type PlaceUpdate,
} from '../../api/generated';
import { listCachedRecords, patchCache } from '../../data/cache';
import { removeResource } from '../../data/changes';
import { applyPatch } from '../../data/records';
import { defineQuery, DETAIL } from '../../data/resources';
import { enqueueWrite } from '../../outbox/actions';
import { createPlacePatch } from '../../outbox/handlers/patches';
import { buildPendingPrivatePlace } from '../../outbox/handlers/privatePlaces';
import { isEntryOfType, isPending, useOutbox } from '../../outbox/store';
import type { CreatePlaceWrite, OutboxEntry } from '../../outbox/writes';
import type { Position } from '../../utils/geo';
import { usePendingPatch } from '../usePendingPatch';
import { useResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';
import { listCachedPlaces } from './summaries';

/** A summary from another screen's response, until the detail has loaded. */
export type LoadingPlace = PlaceSummary & Partial<PlaceDetail>;

export const placeQuery = (placeId: string) =>
  defineQuery({
    type: 'place',
    id: placeId,
    name: DETAIL,
    refresh: 'poll',
    isStored: true,
    request: signal => getPlace({ path: { place_id: placeId }, signal }),
  });

export function usePlace(placeId: string) {
  return useResource(placeQuery(placeId));
}

/**
 * The place's detail, or until that loads its summary from another screen's response. `isWaiting`
 * means that its creation is still in the outbox.
 */
export function usePlaceOrSummary(placeId: string) {
  const creation = useOutbox(({ entries }) =>
    entries
      .filter(entry => isEntryOfType(entry, 'createPrivatePlace'))
      .find(entry => isPending(entry) && entry.write.placeId === placeId),
  );
  const query = useResource({ ...placeQuery(placeId), enabled: !creation });
  const patch = usePendingPatch();
  const isGone = getErrorCode(query.error) === 'not_found';
  const needsSummary = !query.data && !isGone;
  const summary = useMemo(() => {
    const [cachedPlace = creation && buildPendingPrivatePlace(creation)] =
      needsSummary ? listCachedPlaces([placeId]) : [];
    return patch ? applyPatch(cachedPlace, patch) : cachedPlace;
  }, [needsSummary, placeId, patch, creation]);
  const place: LoadingPlace | undefined = query.data ?? summary;
  return { query, place, isWaiting: !!creation };
}

/** A marker of the Explore map, which holds only the place's title and photo. */
export function findCachedMarker(placeId: string): MapMarker | undefined {
  return listCachedRecords(
    (value): value is MapMarker =>
      'placeId' in value && value.placeId === placeId && 'cell' in value,
  )[0];
}

export function useDuplicateCandidates({ lat, lng }: Position) {
  return useResource(
    defineQuery({
      type: 'map',
      name: 'duplicates',
      parameters: { lat, lng },
      refresh: 'poll',
      request: signal =>
        listDuplicateCandidates({ query: { lat, lng }, signal }),
    }),
  );
}

export function usePlaceAllowance({ lat, lng }: Position) {
  return useResource(
    defineQuery({
      type: 'own_places',
      name: 'allowance',
      parameters: { lat, lng },
      refresh: 'event',
      gcTimeMs: 0,
      request: signal => getPlaceAllowance({ query: { lat, lng }, signal }),
    }),
  );
}

export function useUpdatePlace(id: string) {
  return useResourceMutation({
    request: (body: PlaceUpdate) =>
      updatePlace({ path: { place_id: id }, body }),
    changes: [
      { type: 'place', id },
      { type: 'own_places', id },
    ],
    onSuccess: ({ title, category, visibility }) =>
      patchCache(
        createPlacePatch(id, place => ({
          ...place,
          title,
          category,
          visibility,
        })),
      ),
  });
}

export function useDeletePlace(id: string) {
  return useResourceMutation({
    request: () => deletePlace({ path: { place_id: id } }),
    changes: [
      { type: 'place', id },
      { type: 'own_places', id },
    ],
    onSuccess: () => removeResource(id),
  });
}

/** Takes the place as it is before the toggle. */
export function toggleLove({ id, title, isLoved }: PlaceSummary): void {
  enqueueWrite({ type: 'love', placeId: id, title, isLoved: !isLoved });
}

/** The new places in the outbox, oldest first. */
export function usePlaceEntries(): OutboxEntry<CreatePlaceWrite>[] {
  return useOutbox(
    useShallow(({ entries }) =>
      entries.filter(entry => isEntryOfType(entry, 'createPlace')),
    ),
  );
}
