import { create } from 'zustand';

import type { Account } from '../api/generated';
import type { NativeCapabilities } from '../native/NativeCapabilities';
import { resetAccountStores } from '../stores/accountStores';

/** The account is kept with the token, so that the app opens signed in without a network. */
export type Session = { token: string; account: Account };

export const useSessionStore = create<{ session: Session | null }>()(() => ({
  session: null,
}));

export async function restoreSession({
  keychain,
}: NativeCapabilities): Promise<void> {
  // An unreadable keychain leads to sign-in, not to an endless splash screen.
  const secret = await keychain.getSecret().catch(() => null);
  useSessionStore.setState({ session: secret ? JSON.parse(secret) : null });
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
  // A previous account's data remains if the app was killed during its sign-out.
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
  await native.keychain.deleteSecret();
  await clearDeviceData(native);
}
