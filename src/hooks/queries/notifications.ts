import { useEffect, useMemo, useState } from 'react';

import {
  followUser,
  getInboxStatus,
  type InboxEntry,
  listNotificationPreferences,
  listNotifications,
  markNotificationsRead,
  type NotificationPreference,
} from '../../api/generated';
import { createPatch, createRecordGuard } from '../../data/records';
import { definePagedQuery, defineQuery } from '../../data/resources';
import { enqueueWrite } from '../../outbox/actions';
import { getId, usePagedResource, useResource } from '../useResource';
import {
  useOptimisticMutation,
  useResourceMutation,
} from '../useResourceMutation';

export const notificationPreferencesQuery = () =>
  defineQuery({
    type: 'account',
    name: 'notificationPreferences',
    refresh: 'event',
    isStored: true,
    request: signal => listNotificationPreferences({ signal }),
  });

export function useHasUnreadNotifications(): boolean {
  const { data } = useResource(
    defineQuery({
      type: 'inbox',
      name: 'status',
      refresh: 'event',
      isStored: true,
      request: signal => getInboxStatus({ signal }),
    }),
  );
  return data?.hasUnread ?? false;
}

/** Marks what it loads as read. An entry that arrived unread stays so in `entries` until unmount. */
export function useInbox() {
  const query = usePagedResource(
    definePagedQuery({
      type: 'inbox',
      name: 'entries',
      refresh: 'poll',
      gcTimeMs: 0,
      request: (cursor, signal) =>
        listNotifications({ query: { cursor }, signal }),
    }),
    getId,
  );
  const { mutate: markRead } = useResourceMutation({
    request: (until: string) => markNotificationsRead({ body: { until } }),
    changes: [{ type: 'inbox' }],
    handledErrors: 'all',
  });
  const unreadEntries = query.data?.filter(entry => !entry.isRead) ?? [];
  const newestUnreadTime = unreadEntries[0]?.createdAt;
  const [newIds, setNewIds] = useState<string[]>([]);
  if (unreadEntries.some(({ id }) => !newIds.includes(id))) {
    setNewIds([...new Set([...newIds, ...unreadEntries.map(getId)])]);
  }

  useEffect(() => {
    if (newestUnreadTime) {
      markRead(newestUnreadTime);
    }
  }, [newestUnreadTime, markRead]);

  const entries = useMemo(
    () =>
      (query.data ?? []).map(entry => ({
        ...entry,
        isRead: !newIds.includes(entry.id),
      })),
    [query.data, newIds],
  );
  return { query, entries };
}

export function useFollowBack(entryId: string) {
  return useOptimisticMutation({
    request: (userId: string) => followUser({ path: { user_id: userId } }),
    getPatch: () =>
      createPatch(
        createRecordGuard<InboxEntry>(entryId, 'isActorFollowed'),
        entry => ({ ...entry, isActorFollowed: true }),
      ),
    changes: [{ type: 'follows' }],
  });
}

export function useNotificationPreferences() {
  return useResource(notificationPreferencesQuery());
}

export function setNotificationPreference({
  type,
  isEnabled,
}: NotificationPreference): void {
  enqueueWrite({ type: 'preference', notificationType: type, isEnabled });
}
