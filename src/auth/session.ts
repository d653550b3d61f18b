import { create } from 'zustand';

import type { Account } from '../api/generated';
import type { NativeCapabilities } from '../native/NativeCapabilities';
import { resetAccountStores } from '../stores/accountStores';

/** The account is kept with the token, so that the app opens signed in without a network. */
export type Session = { token: string; account: Account };

export const useSessionStore = create<{ session: Session | null }>()(() => ({
  session: null,
}));

export async function restoreSession(
  native: NativeCapabilities,
): Promise<void> {
  // An unreadable keychain leads to sign-in, not to an endless splash screen.
  const secret = await native.keychain.getSecret().catch(() => undefined);
  useSessionStore.setState({ session: secret ? JSON.parse(secret) : null });
  if (secret === null) {
    // Completes a sign-out during which the app was killed.
    await clearDeviceData(native);
  }
}

export async function clearDeviceData(
  native: NativeCapabilities,
): Promise<void> {
  resetAccountStores();
  await Promise.all([
    native.storage.clear(),
    native.files.deleteAllFiles(),
    native.images.clearCache(),
    native.notifications.dismissAll(),
  ]);
}

export async function startSession(
  native: NativeCapabilities,
  session: Session,
): Promise<void> {
  // A previous account's data remains if clearing it failed, or the keychain was unreadable.
  await clearDeviceData(native);
  await native.keychain.setSecret(JSON.stringify(session));
  useSessionStore.setState({ session });
}

export async function updateSessionAccount(
  native: NativeCapabilities,
  account: Account,
): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.account.id === account.id) {
    const updatedSession = { ...session, account };
    useSessionStore.setState({ session: updatedSession });
    await native.keychain.setSecret(JSON.stringify(updatedSession));
  }
}

export async function endSession(native: NativeCapabilities): Promise<void> {
  useSessionStore.setState({ session: null });
  try {
    await native.keychain.deleteSecret();
  } finally {
    await clearDeviceData(native);
  }
}
