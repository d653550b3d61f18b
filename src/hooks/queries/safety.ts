import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  blockUser,
  createReport,
  listBlockedUsers,
  unblockUser,
  type ReportCreation,
  type UserSummary,
} from '../../api/generated';
import { setMapMode, useMapStore } from '../../stores/map';
import { usePagedQuery } from './paging';

export function useBlockedUsers() {
  return usePagedQuery({
    queryKey: ['blockedUsers'],
    fetchPage: (cursor, signal) =>
      listBlockedUsers({ query: { cursor }, signal }),
  });
}

/** The map's selection holds places outside the query cache. */
function removeSelectedPlaces(ownerId: string): void {
  const { selection, mode } = useMapStore.getState();
  if (!selection) {
    return;
  }
  const places = selection.places.filter(place => place.owner.id !== ownerId);
  useMapStore.setState({ selection: { ...selection, places } });
  if (mode === 'selection' && places.length === 0) {
    setMapMode('explore');
  }
}

/** `onBlocked` runs before the cache is cleared, which may unmount the caller. */
export function useBlockUser(onBlocked: (user: UserSummary) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (user: UserSummary) =>
      blockUser({ path: { user_id: user.id } }),
    onSuccess: (_response, user) => {
      onBlocked(user);
      removeSelectedPlaces(user.id);
      // Invalidating would keep showing the user wherever a refetch fails or answers 404.
      queryClient.resetQueries({
        predicate: query => query.queryKey[0] !== 'permission',
      });
    },
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (user: UserSummary) =>
      unblockUser({ path: { user_id: user.id } }),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useCreateReport() {
  return useMutation({
    mutationFn: (body: ReportCreation) => createReport({ body }),
  });
}
