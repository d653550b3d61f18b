import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../native/storage';

const resetFunctions = new Set<() => void>();

/** Stores are created at import, before an entry point has supplied the storage. */
export let connectStoreStorage: (storage: KeyValueStorage) => void;
const connectedStorage = new Promise<KeyValueStorage>(resolve => {
  connectStoreStorage = resolve;
});

const deferredStorage = {
  getItem: async (key: string) => (await connectedStorage).getItem(key),
  setItem: async (key: string, value: string) =>
    (await connectedStorage).setItem(key, value),
  removeItem: async (key: string) => (await connectedStorage).removeItem(key),
};

function registerStore<State>(
  store: StoreApi<State>,
  initialState: State,
): void {
  resetFunctions.add(() => store.setState(initialState, true));
}

/** Client state that sign-out resets. */
export function createAccountStore<State extends object>(initialState: State) {
  const store = create<State>()(() => initialState);
  registerStore(store, initialState);
  return store;
}

/** Client state that survives a restart, and that sign-out resets. */
export function createPersistedAccountStore<State extends object>(
  name: string,
  initialState: State,
) {
  const storage = createJSONStorage<State>(() => deferredStorage);
  const store = create<State>()(persist(() => initialState, { name, storage }));
  registerStore(store, initialState);
  return store;
}

export function resetAccountStores(): void {
  resetFunctions.forEach(resetStore => resetStore());
}
