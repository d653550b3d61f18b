import type { LocationFix } from '../native/location';
import { createAccountStore } from './accountStores';

/** The latest fix, which may be old; check `timestampMs` where that matters. */
export const useLocationStore = createAccountStore<{ fix: LocationFix | null }>(
  { fix: null },
);
