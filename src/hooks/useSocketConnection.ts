import { useEffect } from 'react';

import { startSocketClient } from '../api/socketClient';
import { handleRejectedToken } from '../auth/session';
import { useSessionStore } from '../auth/sessionStore';
import { useNative } from '../native/NativeCapabilities';
import { emitSocketEvent, useSocketStore } from '../stores/socket';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

/** Runs the app's one socket, while online and in the foreground. */
export function useSocketConnection(): void {
  const native = useNative();
  const token = useSessionStore(state => state.session?.token);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (token && isOnline && isAppActive) {
      return startSocketClient({
        apiUrl: native.config.apiUrl,
        token,
        onConnectionChange: connection =>
          useSocketStore.setState({ connection }),
        onEvent: emitSocketEvent,
        onUnauthorized: () => handleRejectedToken(native),
      });
    }
  }, [native, token, isOnline, isAppActive]);
}
