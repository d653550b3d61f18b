import { useEffect } from 'react';

import { useNative } from '../native/NativeCapabilities';
import {
  expireEntries,
  sendOutbox,
  startWaitingEntries,
} from '../outbox/sender';
import { useOutbox } from '../outbox/store';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { useSocketEvent } from './useSocketEvent';

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** Sends each new entry, and every pending one again after a reconnect. */
export function useOutboxSender(): void {
  const { files } = useNative();
  const isOnline = useIsOnline();
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);

  useEffect(
    () => useOutbox.subscribe(() => startWaitingEntries(files)),
    [files],
  );
  useEffect(() => {
    if (isOnline) {
      sendOutbox(files);
    }
  }, [files, isOnline]);
  useSocketEvent('auth:ok', () => sendOutbox(files));
  useEffect(() => expireEntries(nowMs), [nowMs]);
}
