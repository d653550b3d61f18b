import { useEffect } from 'react';

import { startSocketClient } from '../api/socketClient';
import { endSession, useSessionStore } from '../auth/session';
import { useNative } from '../native/NativeCapabilities';
import { emitSocketEvent, useSocketStore } from '../stores/socket';
import { useChatListSync } from './queries/chats';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useOutboxProcessor } from './useOutboxProcessor';

/** Runs the app's one socket, while online and in the foreground. */
export function useSocketConnection(): void {
  const native = useNative();
  const token = useSessionStore(state => state.session?.token);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  useChatListSync();
  useOutboxProcessor();

  useEffect(() => {
    if (token && isOnline && isAppActive) {
      return startSocketClient({
        apiUrl: native.config.apiUrl,
        token,
        onConnectionChange: connection =>
          useSocketStore.setState({ connection }),
        onEvent: emitSocketEvent,
        onUnauthorized: () => endSession(native),
      });
    }
  }, [native, token, isOnline, isAppActive]);
}
