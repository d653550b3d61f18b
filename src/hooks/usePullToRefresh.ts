import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** A list's refresh props. Offline there is no `onRefresh`, since a paused query would never settle. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const isOnline = useIsOnline();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshList() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: isOnline ? refreshList : undefined };
}
