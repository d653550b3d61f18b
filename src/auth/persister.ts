import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import type { KeyValueStorage } from '../native/storage';
import { useSessionStore } from './session';

/** Stores the query cache only while `accountId` is signed in. */
export function createAccountPersister(
  storage: KeyValueStorage,
  accountId: string | undefined,
) {
  return createAsyncStoragePersister({
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      // Writes are throttled, so the last one can come after sign-out has cleared the storage.
      async setItem(key, value) {
        const { session } = useSessionStore.getState();
        if (session && session.account.id === accountId) {
          await storage.setItem(key, value);
        }
      },
    },
  });
}
