import {
  followUser,
  listFollowees,
  listFollowers,
  listFriends,
  listOneWayFollowers,
  removeFollower,
  unfollowUser,
  type UserListItem,
} from '../../api/generated';
import { createPatch, createRecordGuard } from '../../data/records';
import { definePagedQuery } from '../../data/resources';
import { getId, usePagedResource } from '../useResource';
import {
  useOptimisticMutation,
  useResourceMutation,
} from '../useResourceMutation';
import { useUserRefresh } from './summaries';

const FOLLOW_LIST_REQUESTS = {
  followers: listFollowers,
  followees: listFollowees,
};

export type FollowListKind = keyof typeof FOLLOW_LIST_REQUESTS;

export function useFriends() {
  return usePagedResource(
    definePagedQuery({
      type: 'follows',
      name: 'friends',
      refresh: 'poll',
      request: (cursor, signal) => listFriends({ query: { cursor }, signal }),
    }),
    getId,
  );
}

export function useOneWayFollowers() {
  return usePagedResource(
    definePagedQuery({
      type: 'follows',
      name: 'oneWayFollowers',
      refresh: 'poll',
      request: (cursor, signal) =>
        listOneWayFollowers({ query: { cursor }, signal }),
    }),
    getId,
  );
}

/** Keeps its rows while mounted, so that an unfollow can be undone in the same list. */
export function useFollowList(userId: string, kind: FollowListKind) {
  const path = { user_id: userId };
  const query = usePagedResource(
    definePagedQuery({
      type: 'user',
      id: userId,
      name: kind,
      refresh: 'manual',
      gcTimeMs: 0,
      request: (cursor, signal) =>
        FOLLOW_LIST_REQUESTS[kind]({ path, query: { cursor }, signal }),
    }),
    getId,
  );
  useUserRefresh(query.data, query.dataUpdatedAt);
  return query;
}

/** Takes the user as they are before the toggle. */
export function useToggleFollow() {
  return useOptimisticMutation({
    request: ({ id, isFollowee }: UserListItem) =>
      (isFollowee ? unfollowUser : followUser)({ path: { user_id: id } }),
    getPatch: ({ id, isFollowee }) =>
      createPatch(createRecordGuard<UserListItem>(id, 'isFollowee'), user => ({
        ...user,
        isFollowee: !isFollowee,
      })),
    changes: [{ type: 'follows' }],
  });
}

export function useRemoveFollower(onSuccess: () => unknown) {
  return useResourceMutation({
    request: (userId: string) => removeFollower({ path: { user_id: userId } }),
    changes: [{ type: 'follows' }],
    onSuccess,
  });
}
