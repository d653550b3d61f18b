import { createPersistedAccountStore } from './accountStores';

export type PendingCode = {
  email: string;
  sentAtMs: number;
  /** The earliest time at which the server sends another code. */
  resendAtMs: number;
  hasAttemptsLeft: boolean;
};

/** Persisted, because the system may end the app while the user reads the mail. */
export const useSignInStore = createPersistedAccountStore<{
  pendingCode: PendingCode | null;
  /** The share link that opens when onboarding ends. */
  pendingLinkToken: string | null;
}>('signIn', { pendingCode: null, pendingLinkToken: null });

export function updatePendingCode(changes: Partial<PendingCode>): void {
  useSignInStore.setState(({ pendingCode }) => ({
    pendingCode: pendingCode && { ...pendingCode, ...changes },
  }));
}
