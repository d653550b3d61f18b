import {
  blockUser,
  createReport,
  listBlockedUsers,
  unblockUser,
  type ReportCreation,
  type UserSummary,
} from '../../api/generated';
import { removeResource } from '../../data/changes';
import { definePagedQuery } from '../../data/resources';
import { getId, usePagedResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';

export function useBlockedUsers() {
  return usePagedResource(
    definePagedQuery({
      type: 'blocks',
      name: 'users',
      refresh: 'event',
      request: (cursor, signal) =>
        listBlockedUsers({ query: { cursor }, signal }),
    }),
    getId,
  );
}

/** `onBlocked` runs before the user leaves the cache, which may unmount the caller. */
export function useBlockUser<User extends { id: string }>(
  onBlocked: (user: User) => void,
) {
  return useResourceMutation({
    request: (user: User) => blockUser({ path: { user_id: user.id } }),
    changes: [{ type: 'blocks' }],
    onSuccess: (_data, user) => {
      onBlocked(user);
      removeResource(user.id);
    },
  });
}

export function useUnblockUser() {
  return useResourceMutation({
    request: (user: UserSummary) => unblockUser({ path: { user_id: user.id } }),
    changes: [{ type: 'blocks' }],
  });
}

export function useCreateReport() {
  return useResourceMutation({
    request: (body: ReportCreation) => createReport({ body }),
    changes: [],
  });
}
