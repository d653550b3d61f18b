import { v4 as createUuid } from 'uuid';

import {
  createCheckin,
  deleteVisitorPhoto,
  endActiveCheckin,
  getActiveCheckin,
  listActiveCheckins,
  listVisitorPhotos,
  type VisitorPhoto,
} from '../../api/generated';
import { uploadPhotoFile } from '../../api/photos';
import { definePagedQuery, defineQuery } from '../../data/resources';
import { i18n } from '../../i18n';
import { useNative } from '../../native/NativeCapabilities';
import { showToast } from '../../stores/toasts';
import { usePagedResource, useResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';

const getPhotoKey = ({ photoKey }: VisitorPhoto) => photoKey;

export function useActiveCheckins(placeId: string) {
  return useResource(
    defineQuery({
      type: 'place',
      id: placeId,
      name: 'activeCheckins',
      refresh: 'poll',
      request: signal =>
        listActiveCheckins({ path: { place_id: placeId }, signal }),
    }),
  );
}

export function useOwnActiveCheckin() {
  return useResource(
    defineQuery({
      type: 'saves',
      name: 'activeCheckin',
      refresh: 'event',
      isStored: true,
      request: signal => getActiveCheckin({ signal }),
    }),
  );
}

export function useEndActiveCheckin() {
  return useResourceMutation({
    request: () => endActiveCheckin(),
    changes: [{ type: 'saves' }],
    onSuccess: () =>
      showToast({ message: i18n.t('place.activeCheckin.ended') }),
  });
}

export function useVisitorPhotos(placeId: string) {
  const path = { place_id: placeId };
  return usePagedResource(
    definePagedQuery({
      type: 'place',
      id: placeId,
      name: 'visitorPhotos',
      refresh: 'poll',
      request: (cursor, signal) =>
        listVisitorPhotos({ path, query: { cursor }, signal }),
    }),
    getPhotoKey,
  );
}

/** The mutation takes the URI of the original file. `onProgress` gets a fraction from 0 to 1. */
export function useCreateGalleryCheckin(
  placeId: string,
  onProgress: (fraction: number) => void,
) {
  const { files } = useNative();
  return useResourceMutation({
    async request(uri: string) {
      const fields = { id: createUuid(), purpose: 'private' } as const;
      const photoKey = await uploadPhotoFile(files, uri, fields, onProgress);
      return createCheckin({
        path: { place_id: placeId },
        body: { source: 'gallery', photoKey },
      });
    },
    changes: [{ type: 'place', id: placeId }, { type: 'saves' }],
    handledErrors: 'all',
  });
}

export function useDeleteVisitorPhoto(placeId: string) {
  return useResourceMutation({
    request: (photoKey: string) =>
      deleteVisitorPhoto({ path: { place_id: placeId, photo_key: photoKey } }),
    changes: [{ type: 'place', id: placeId }, { type: 'saves' }],
  });
}
