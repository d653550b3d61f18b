import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  getProfile,
  listUserPlaces,
  logProfileView,
  updateProfile,
  type ProfileUpdate,
} from '../../api/generated';
import { uploadPhotoFile } from '../../api/photos';
import { isOwnId } from '../../auth/sessionStore';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { definePagedQuery, defineQuery, DETAIL } from '../../data/resources';
import { useNative } from '../../native/NativeCapabilities';
import { getId, usePagedResource, useResource } from '../useResource';
import { useAccountMutation } from './account';
import { myPlacesQuery } from './saves';

export const profileQuery = (userId: string) =>
  defineQuery({
    type: 'user',
    id: userId,
    name: DETAIL,
    refresh: 'poll',
    isStored: isOwnId(userId),
    request: signal => getProfile({ path: { user_id: userId }, signal }),
  });

const userPlacesQuery = (userId: string) =>
  definePagedQuery({
    type: 'user',
    id: userId,
    name: 'places',
    refresh: 'poll',
    request: (cursor, signal) =>
      listUserPlaces({
        path: { user_id: userId },
        query: { cursor, limit: MAX_PAGE_SIZE },
        signal,
      }),
  });

export function useProfile(userId: string) {
  return useResource(profileQuery(userId));
}

export function useUserPlaces(userId: string) {
  return usePagedResource(
    isOwnId(userId) ? myPlacesQuery('public') : userPlacesQuery(userId),
    getId,
  );
}

/** Logs one view per mount of the profile. Errors are ignored. */
export function useProfileViewLog(userId: string, isEnabled: boolean): void {
  const { mutate: logView } = useMutation({
    mutationFn: (id: string) => logProfileView({ path: { user_id: id } }),
    meta: { handledErrors: 'all' },
  });
  useEffect(() => {
    if (isEnabled) {
      logView(userId);
    }
  }, [isEnabled, logView, userId]);
}

export function useUpdateProfile() {
  return useAccountMutation((body: ProfileUpdate) => updateProfile({ body }));
}

/** Resolves to the key of the uploaded photo, or to null if the user cancels the picker. */
export function usePickAvatar() {
  const { photoLibrary, files } = useNative();
  return useMutation({
    mutationFn: async () => {
      const uri = await photoLibrary.pickAvatar();
      return uri
        ? uploadPhotoFile(files, uri, {
            id: createUuid(),
            purpose: 'avatar',
          }).finally(() => files.deleteTemporaryFile(uri))
        : null;
    },
  });
}
