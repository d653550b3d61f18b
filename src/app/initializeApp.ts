import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureHttpClient } from '../api/httpClient';
import { handleRejectedToken, restoreSession } from '../auth/session';
import { useSessionStore } from '../auth/sessionStore';
import { monitorConnectivity } from '../data/connectivity';
import { restoreQueries, startStoringQueries } from '../data/queryStorage';
import type { NativeCapabilities } from '../native/NativeCapabilities';
import { displayedPushes } from '../notifications/deliverPush';
import { useOutbox } from '../outbox/store';
import { upgradeStorage } from '../outbox/upgrade';
import { connectStoreStorage } from '../stores/accountStores';
import { useLastCameraStore } from '../stores/map';
import { useSignInStore } from '../stores/signIn';

const initializations = new WeakMap<NativeCapabilities, Promise<void>>();

const isSignedIn = () => useSessionStore.getState().session !== null;

async function restoreState(native: NativeCapabilities): Promise<void> {
  await upgradeStorage(native.storage).finally(() =>
    connectStoreStorage(native.storage),
  );
  await Promise.all([
    useLastCameraStore.persist.rehydrate(),
    useOutbox.persist.rehydrate(),
    displayedPushes.persist.rehydrate(),
    useSignInStore.persist.rehydrate(),
  ]);
  await restoreSession(native);
  if (isSignedIn()) {
    await restoreQueries(native.storage);
  }
}

async function runInitialization(native: NativeCapabilities): Promise<void> {
  configureHttpClient({
    apiUrl: native.config.apiUrl,
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthorized: () => handleRejectedToken(native),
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
  await restoreState(native);
  startStoringQueries(native.storage, isSignedIn);
}

/** Restores the session, the outbox and the stored responses, once. It needs no mounted component. */
export function initializeApp(native: NativeCapabilities): Promise<void> {
  if (!initializations.has(native)) {
    initializations.set(native, runInitialization(native));
  }
  return initializations.get(native)!;
}
