import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  getProfile,
  listUserPlaces,
  logProfileView,
  updateProfile,
  type ProfileUpdate,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { uploadPhotoFile } from '../../api/photos';
import { PERSISTED_QUERY } from '../../auth/queryClient';
import { useAccount } from '../../auth/useSession';
import { useNative } from '../../native/NativeCapabilities';
import { useAccountMutation } from './account';
import { fetchAllPages, usePagedQuery } from './paging';
import { useRefetchOnFocus } from './refetchOnFocus';

const MAX_MAP_PLACE_COUNT = 1_000;

/** The user's own profile stays readable offline. */
export function useProfile(userId: string) {
  const isOwn = useAccount().id === userId;
  return useQuery({
    queryKey: ['profiles', userId],
    queryFn: ({ signal }) =>
      readData(getProfile({ path: { user_id: userId }, signal })),
    ...useRefetchOnFocus(),
    ...(isOwn && PERSISTED_QUERY),
  });
}

export function useUserPlaces(userId: string) {
  return usePagedQuery({
    queryKey: ['userPlaces', userId],
    fetchPage: (cursor, signal) =>
      listUserPlaces({ path: { user_id: userId }, query: { cursor }, signal }),
    isPersisted: useAccount().id === userId,
  });
}

/** Loads a user's newest places, more than the grid has paged in, to show them on the map. */
export function useLoadUserPlaces(userId: string) {
  return useMutation({
    mutationFn: () =>
      fetchAllPages(
        query => listUserPlaces({ path: { user_id: userId }, query }),
        MAX_MAP_PLACE_COUNT,
      ),
  });
}

/** Logs one view per opening of the profile. A failure is of no concern to the viewer. */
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
        ? uploadPhotoFile(files, uri, { id: createUuid(), purpose: 'avatar' })
        : null;
    },
  });
}
