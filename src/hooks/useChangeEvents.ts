import { useEffect, useRef } from 'react';

import { useSessionStore } from '../auth/sessionStore';
import { invalidateMemberResources, invalidateResource } from '../data/changes';
import type { ResourceChange } from '../data/resources';
import { useSocketStore } from '../stores/socket';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { POLL_INTERVAL_MS } from './useResource';
import { isCoveredByMutation } from './useResourceMutation';
import { useSocketEvent } from './useSocketEvent';

/** Events within this interval are batched into one refetch. */
const BATCH_DELAY_MS = 200;
const CONNECT_TIMEOUT_MS = 3_000;

/** Invalidates what the socket announces, and everything that it may have missed. */
export function useChangeEvents(): void {
  const batchRef = useRef<ResourceChange[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isConnected = useSocketStore(state => state.connection !== null);
  const isAppActive = useIsAppActive();
  const isConnecting = useIsOnline() && isAppActive && !isConnected;

  function scheduleChanges(...changes: ResourceChange[]) {
    batchRef.current.push(...changes);
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      invalidateResource(
        ...batchRef.current
          .splice(0)
          .filter(change => !isCoveredByMutation(change)),
      );
    }, BATCH_DELAY_MS);
  }

  useSocketEvent('resource:changed', ({ resourceType, resourceId }) => {
    // The recipient's own id stands for every resource of the type.
    const isOwnId =
      resourceId === useSessionStore.getState().session?.account.id;
    scheduleChanges({
      type: resourceType,
      id: isOwnId ? undefined : resourceId,
    });
  });
  useSocketEvent('area:taken', ({ areaId }) =>
    scheduleChanges({ type: 'area', id: areaId }),
  );
  useSocketEvent('message:new', ({ message }) =>
    scheduleChanges({ type: 'chat', id: message.chatId }),
  );
  useSocketEvent('chat:updated', ({ chatId: id }) =>
    scheduleChanges({ type: 'chat', id }, { type: 'messages', id }),
  );
  useSocketEvent('auth:ok', () => invalidateMemberResources());
  useEffect(() => () => clearTimeout(timerRef.current), []);

  // Some networks pass HTTP but no WebSocket.
  useEffect(() => {
    if (isConnecting) {
      const timeout = setTimeout(invalidateMemberResources, CONNECT_TIMEOUT_MS);
      const interval = setInterval(invalidateMemberResources, POLL_INTERVAL_MS);
      return () => {
        clearTimeout(timeout);
        clearInterval(interval);
      };
    }
  }, [isConnecting]);
}
