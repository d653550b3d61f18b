import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { getErrorCode } from '../../api/errors';
import {
  createCheckin,
  deleteVisitorPhoto,
  listActiveCheckins,
  listVisitorPhotos,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { uploadPhotoFile } from '../../api/photos';
import type { FileStore } from '../../native/files';
import type { LocationFix } from '../../native/location';
import { useNative } from '../../native/NativeCapabilities';
import { usePagedQuery } from './paging';
import { placeKeys } from './places';

const ACTIVE_CHECKIN_REFETCH_MS = 60_000;

type CheckinPhoto = { uri: string; fix: LocationFix; capturedAtMs: number };

type LiveCheckin = {
  fix: LocationFix;
  photo: CheckinPhoto | null;
  isSharedWithFriends: boolean;
};

export function useActiveCheckins(placeId: string) {
  return useQuery({
    queryKey: ['activeCheckins', placeId],
    queryFn: ({ signal }) =>
      readData(listActiveCheckins({ path: { place_id: placeId }, signal })),
    refetchInterval: ACTIVE_CHECKIN_REFETCH_MS,
  });
}

export function useVisitorPhotos(placeId: string) {
  return usePagedQuery({
    queryKey: ['visitorPhotos', placeId],
    fetchPage: (cursor, signal) =>
      listVisitorPhotos({
        path: { place_id: placeId },
        query: { cursor },
        signal,
      }),
  });
}

/** A check-in changes saves, counts, photos and badges, so every query is refreshed. */
function useCheckinRefresh(placeId: string) {
  const queryClient = useQueryClient();
  return async (_data: unknown, error: Error | null) => {
    // The limit error also answers a retry whose first response was lost.
    if (error && getErrorCode(error) !== 'checkin_limit_reached') {
      return;
    }
    queryClient.invalidateQueries();
    await queryClient.refetchQueries(
      { queryKey: placeKeys.detail(placeId) },
      { cancelRefetch: false },
    );
  };
}

function getFixFields({ lat, lng, accuracyM, isMocked }: LocationFix) {
  return { lat, lng, accuracyM, isMocked };
}

function uploadCheckinPhoto(files: FileStore, photo: CheckinPhoto) {
  const submittedAt = new Date().toISOString();
  return uploadPhotoFile(files, photo.uri, {
    ...getFixFields(photo.fix),
    id: createUuid(),
    purpose: 'public',
    capturedAt: new Date(photo.capturedAtMs).toISOString(),
    submittedAt,
    sentAt: submittedAt,
  });
}

export function useCreateLiveCheckin(placeId: string) {
  const { files } = useNative();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: async ({ fix, photo, isSharedWithFriends }: LiveCheckin) =>
      createCheckin({
        path: { place_id: placeId },
        body: {
          source: 'live',
          ...getFixFields(fix),
          isSharedWithFriends,
          photoKey: photo && (await uploadCheckinPhoto(files, photo)),
        },
      }),
    onSettled: useCheckinRefresh(placeId),
  });
}

/** The mutation takes the URI of the original file. `onProgress` gets a fraction from 0 to 1. */
export function useCreateGalleryCheckin(
  placeId: string,
  onProgress: (fraction: number) => void,
) {
  const { files } = useNative();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: async (uri: string) => {
      const fields = { id: createUuid(), purpose: 'private' } as const;
      const photoKey = await uploadPhotoFile(files, uri, fields, onProgress);
      return createCheckin({
        path: { place_id: placeId },
        body: { source: 'gallery', photoKey },
      });
    },
    onSettled: useCheckinRefresh(placeId),
  });
}

export function useDeleteVisitorPhoto(placeId: string) {
  return useMutation({
    mutationFn: (photoKey: string) =>
      deleteVisitorPhoto({ path: { place_id: placeId, photo_key: photoKey } }),
    onSettled: useCheckinRefresh(placeId),
  });
}
