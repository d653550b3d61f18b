import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { configureHttpClient } from '../api/httpClient';
import {
  useNative,
  type NativeCapabilities,
} from '../native/NativeCapabilities';
import { connectStoreStorage } from '../stores/accountStores';
import { useLastCameraStore } from '../stores/map';
import { useUploadQueue } from '../stores/uploadQueue';
import { monitorConnectivity } from './connectivity';
import { createAccountPersister } from './persister';
import { CACHE_MAX_AGE_MS, createQueryClient } from './queryClient';
import { endSession, restoreSession, useSessionStore } from './session';

async function initializeApp(native: NativeCapabilities): Promise<void> {
  configureHttpClient({
    apiUrl: native.config.apiUrl,
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthorized: () => endSession(native),
  });
  onlineManager.setEventListener(setOnline =>
    monitorConnectivity(native.network, setOnline),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  connectStoreStorage(native.storage);
  await Promise.all([
    restoreSession(native),
    useLastCameraStore.persist.rehydrate(),
    useUploadQueue.persist.rehydrate(),
  ]);
}

// A failed refetch leaves the query in the error state with its data, which must stay stored.
function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

type Props = { children: ReactNode };

/** Restores the session, then gives each account a query cache of its own. */
export function SessionProvider({ children }: Props) {
  const native = useNative();
  const [isInitialized, setIsInitialized] = useState(false);
  const accountId = useSessionStore(state => state.session?.account.id);

  useEffect(() => {
    initializeApp(native).finally(() => setIsInitialized(true));
  }, [native]);

  const cache = useMemo(
    () => ({
      client: createQueryClient(),
      persistOptions: {
        persister: createAccountPersister(native.storage, accountId),
        buster: accountId,
        maxAge: CACHE_MAX_AGE_MS,
        dehydrateOptions: { shouldDehydrateQuery },
        hydrateOptions: {
          defaultOptions: { queries: { gcTime: CACHE_MAX_AGE_MS } },
        },
      },
    }),
    [native, accountId],
  );

  // Garbage collection timers would keep a signed-out account's data in memory for days.
  useEffect(() => () => cache.client.clear(), [cache]);

  if (!isInitialized) {
    return null;
  }
  return (
    <PersistQueryClientProvider
      // Writes to storage are throttled, so a restored response may miss the last change.
      onSuccess={() => cache.client.invalidateQueries({ refetchType: 'none' })}
      {...cache}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
