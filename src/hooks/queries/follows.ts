import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  followUser,
  listFollowees,
  listFollowers,
  listFriends,
  listOneWayFollowers,
  unfollowUser,
  type UserListItem,
} from '../../api/generated';
import { updateCachedRecords } from './cachedRecords';
import { usePagedQuery } from './paging';

const FOLLOW_LIST_REQUESTS = {
  followers: listFollowers,
  followees: listFollowees,
};
const FOLLOW_MUTATION_KEY = ['follow'];
/** The first key segment of the queries that show a follow's effects. */
const FOLLOW_DEPENDENT_KEYS: unknown[] = [
  'friends',
  'profiles',
  'mapMarkers',
  'cellPlaces',
  'chats',
];

export type FollowListKind = keyof typeof FOLLOW_LIST_REQUESTS;

export function useFriends() {
  return usePagedQuery({
    queryKey: ['friends', 'mutual'],
    fetchPage: (cursor, signal) => listFriends({ query: { cursor }, signal }),
    refetchesOnFocus: true,
  });
}

export function useOneWayFollowers() {
  return usePagedQuery({
    queryKey: ['friends', 'oneWay'],
    fetchPage: (cursor, signal) =>
      listOneWayFollowers({ query: { cursor }, signal }),
    refetchesOnFocus: true,
  });
}

export function useFollowList(userId: string, kind: FollowListKind) {
  return usePagedQuery({
    queryKey: ['followLists', userId, kind],
    fetchPage: (cursor, signal) =>
      FOLLOW_LIST_REQUESTS[kind]({
        path: { user_id: userId },
        query: { cursor },
        signal,
      }),
    refetchesOnFocus: true,
  });
}

/** Takes the user as they are before the toggle. Optimistic. */
export function useToggleFollow() {
  const queryClient = useQueryClient();

  function setCachedFollow(userId: string, isFollowee: boolean): void {
    updateCachedRecords(
      queryClient,
      (value): value is UserListItem =>
        'id' in value && value.id === userId && 'isFollowee' in value,
      { isFollowee },
    );
  }

  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    // One scope sends quick taps in order.
    scope: { id: 'follow' },
    mutationFn: ({ id, isFollowee }: UserListItem) =>
      (isFollowee ? unfollowUser : followUser)({ path: { user_id: id } }),
    onMutate: ({ id, isFollowee }) => setCachedFollow(id, !isFollowee),
    onError: (_error, { id, isFollowee }) => setCachedFollow(id, isFollowee),
    onSettled: () => {
      // A refetch between two taps would undo the second one on screen.
      if (queryClient.isMutating({ mutationKey: FOLLOW_MUTATION_KEY }) > 1) {
        return;
      }
      // Other open lists keep their rows, so that a tap can be taken back where it was made.
      queryClient.invalidateQueries({ refetchType: 'none' });
      queryClient.invalidateQueries({
        predicate: query => FOLLOW_DEPENDENT_KEYS.includes(query.queryKey[0]),
      });
    },
  });
}
