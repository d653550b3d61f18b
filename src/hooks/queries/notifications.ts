import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getInboxStatus,
  listNotificationPreferences,
  listNotifications,
  markNotificationsRead,
  setNotificationPreference,
  type NotificationPreference,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { usePagedQuery } from './paging';

export const inboxKey = ['inbox'];
const entriesKey = [...inboxKey, 'entries'];
const statusKey = [...inboxKey, 'status'];
const preferencesKey = ['notificationPreferences'];

/** Most entries are never pushed, so nothing else announces them. */
const STATUS_POLL_INTERVAL_MS = 60_000;

export function useHasUnreadNotifications(): boolean {
  const { data } = useQuery({
    queryKey: statusKey,
    queryFn: ({ signal }) => readData(getInboxStatus({ signal })),
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
  return data?.hasUnread ?? false;
}

/** Marks what it loads as read. The entries keep `isRead: false` until they are fetched again. */
export function useInbox() {
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: entriesKey,
    fetchPage: (cursor, signal) =>
      listNotifications({ query: { cursor }, signal }),
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) => markNotificationsRead({ body: { until } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: statusKey }),
    meta: { handledErrors: 'all' },
  });
  const newestTime = query.isFetching ? undefined : query.data?.[0]?.createdAt;

  useEffect(() => {
    if (newestTime) {
      markRead(newestTime);
    }
  }, [newestTime, markRead]);

  // The next visit must fetch, however soon it comes.
  useEffect(
    () => () => {
      queryClient.invalidateQueries({
        queryKey: entriesKey,
        refetchType: 'none',
      });
    },
    [queryClient],
  );

  return query;
}

export function useNotificationPreferences() {
  return useQuery({
    queryKey: preferencesKey,
    queryFn: ({ signal }) => readData(listNotificationPreferences({ signal })),
  });
}

export function useSetNotificationPreference() {
  const queryClient = useQueryClient();

  function updateCache(preference: NotificationPreference) {
    queryClient.setQueryData<NotificationPreference[]>(preferencesKey, items =>
      items?.map(item => (item.type === preference.type ? preference : item)),
    );
  }

  return useMutation({
    // Quick taps on one switch must reach the server in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: ({ type, isEnabled }: NotificationPreference) =>
      setNotificationPreference({
        path: { notification_type: type },
        body: { isEnabled },
      }),
    onMutate: async preference => {
      await queryClient.cancelQueries({ queryKey: preferencesKey });
      updateCache(preference);
    },
    onError: (_error, { type, isEnabled }) => {
      updateCache({ type, isEnabled: !isEnabled });
      queryClient.invalidateQueries({ queryKey: preferencesKey });
    },
  });
}
