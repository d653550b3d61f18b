import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  addLove,
  deletePlace,
  getPlace,
  listDuplicateCandidates,
  removeLove,
  updatePlace,
  type PlaceSummary,
  type PlaceUpdate,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import type { Position } from '../../utils/geo';
import {
  findCachedPlace,
  removeCachedPlace,
  updateCachedPlace,
} from './placeCache';

const LOVE_MUTATION_KEY = ['love'];

export const placeKeys = {
  detail: (placeId: string) => ['places', placeId] as const,
};

export function usePlace(placeId: string) {
  return useQuery({
    queryKey: placeKeys.detail(placeId),
    queryFn: ({ signal }) =>
      readData(getPlace({ path: { place_id: placeId }, signal })),
  });
}

/** Holds places from another screen in the cache, so that edits and deletions reach them. */
export function useCachedPlaces(places: PlaceSummary[]): PlaceSummary[] {
  const { data } = useQuery({
    queryKey: ['cachedPlaces', places.map(place => place.id)],
    queryFn: skipToken,
    initialData: places,
    gcTime: 0,
  });
  return data ?? places;
}

/** The place from another screen's response. It follows optimistic updates. */
export function useCachedPlace(placeId?: string): PlaceSummary | undefined {
  const queryClient = useQueryClient();
  const place = useMemo(
    () => placeId && findCachedPlace(queryClient, placeId),
    [queryClient, placeId],
  );
  return useCachedPlaces(place ? [place] : [])[0];
}

export function useDuplicateCandidates({ lat, lng }: Position) {
  return useQuery({
    queryKey: ['duplicateCandidates', lat, lng],
    queryFn: ({ signal }) =>
      readData(listDuplicateCandidates({ query: { lat, lng }, signal })),
  });
}

export function useUpdatePlace(placeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PlaceUpdate) =>
      readData(updatePlace({ path: { place_id: placeId }, body })),
    onSuccess: ({ title, category }) => {
      updateCachedPlace(queryClient, placeId, { title, category });
      queryClient.invalidateQueries();
    },
  });
}

export function useDeletePlace(placeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePlace({ path: { place_id: placeId } }),
    onSuccess: () => {
      removeCachedPlace(queryClient, placeId);
      // Counts and scores in most resources depend on a place.
      queryClient.invalidateQueries();
    },
  });
}

/** Takes the place as it is before the toggle. Optimistic. */
export function useToggleLove() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: LOVE_MUTATION_KEY,
    // One scope sends quick taps in order.
    scope: { id: 'love' },
    mutationFn: (place: PlaceSummary) =>
      (place.isLoved ? removeLove : addLove)({ path: { place_id: place.id } }),
    onMutate: ({ id, isLoved, loveCount }) =>
      updateCachedPlace(queryClient, id, {
        isLoved: !isLoved,
        loveCount: loveCount + (isLoved ? -1 : 1),
      }),
    onError: (_error, { id, isLoved, loveCount }) =>
      updateCachedPlace(queryClient, id, { isLoved, loveCount }),
    // A response that was in flight during the tap holds the old state. Only the last tap refetches.
    onSettled: (_data, _error, { id }) => {
      if (queryClient.isMutating({ mutationKey: LOVE_MUTATION_KEY }) === 1) {
        const filters = { queryKey: placeKeys.detail(id) };
        queryClient
          .cancelQueries(filters)
          .then(() => queryClient.invalidateQueries(filters));
      }
    },
  });
}
