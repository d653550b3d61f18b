import { create } from 'zustand';

import type { Account } from '../api/generated';

/** The account is kept with the token, so that the app opens signed in without a network. */
export type Session = { token: string; account: Account };

export const useSessionStore = create<{
  session: Session | null;
  /** The server ended the last session. Its unsent writes wait for the same user's sign-in. */
  hasExpired: boolean;
}>()(() => ({ session: null, hasExpired: false }));

export function isOwnId(userId: string): boolean {
  return useSessionStore.getState().session?.account.id === userId;
}
