import type { Account } from '../api/generated';
import { queryClient } from '../data/queryClient';
import { deleteStoredQueries } from '../data/queryStorage';
import { resetThumbnails } from '../data/thumbnails';
import { i18n } from '../i18n';
import type { NativeCapabilities } from '../native/NativeCapabilities';
import { resetAccountStores } from '../stores/accountStores';
import { useSignInStore } from '../stores/signIn';
import { showToast } from '../stores/toasts';
import { useSessionStore, type Session } from './sessionStore';

/** Holds the id of the account whose stores and files outlive its expired session. */
const EXPIRED_ACCOUNT_KEY = 'expiredAccountId';
/** Holds the time of a `DELETE /me` whose outcome is unknown. */
const DELETION_REQUEST_KEY = 'deletionRequestedAtMs';
/** After this duration, an account that still responds is treated as not deleted. */
const MAX_DELETION_DURATION_MS = 2 * 60_000;

async function clearResponses(native: NativeCapabilities): Promise<void> {
  queryClient.clear();
  resetThumbnails();
  await Promise.all([
    deleteStoredQueries(native.storage),
    native.images.clearCache(),
    native.notifications.dismissAll(),
  ]);
}

async function clearDeviceData(native: NativeCapabilities): Promise<void> {
  resetAccountStores();
  await Promise.all([
    clearResponses(native),
    native.storage.clear(),
    native.files.deleteAllFiles(),
  ]);
}

export async function restoreSession(
  native: NativeCapabilities,
): Promise<void> {
  // An unreadable keychain leads to sign-in, not to an endless splash screen.
  const secret = await native.keychain.getSecret().catch(() => undefined);
  const hasExpired =
    !secret && !!(await native.storage.getItem(EXPIRED_ACCOUNT_KEY));
  useSessionStore.setState({
    session: secret ? JSON.parse(secret) : null,
    hasExpired,
  });
  if (secret === null) {
    const signInState = useSignInStore.getState();
    // Completes a sign-out during which the app was killed.
    await (hasExpired ? clearResponses : clearDeviceData)(native);
    useSignInStore.setState(signInState);
  }
}

export async function startSession(
  native: NativeCapabilities,
  session: Session,
): Promise<void> {
  const expiredAccountId = await native.storage.getItem(EXPIRED_ACCOUNT_KEY);
  // A previous account's data also remains if clearing it failed, or the keychain was unreadable.
  const isSameAccount = expiredAccountId === session.account.id;
  const { pendingLinkToken } = useSignInStore.getState();
  await (isSameAccount ? clearResponses : clearDeviceData)(native);
  await native.keychain.setSecret(JSON.stringify(session));
  await native.storage.removeItem(EXPIRED_ACCOUNT_KEY);
  useSignInStore.setState({ pendingCode: null, pendingLinkToken });
  useSessionStore.setState({ session, hasExpired: false });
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
    const requestedAtMs = await native.storage.getItem(DELETION_REQUEST_KEY);
    if (Date.now() > Number(requestedAtMs ?? NaN) + MAX_DELETION_DURATION_MS) {
      await native.storage.removeItem(DELETION_REQUEST_KEY);
    }
  }
}

/** Deletes all of the account's data from the device. */
export async function endSession(native: NativeCapabilities): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired: false });
  try {
    await native.keychain.deleteSecret();
  } finally {
    await clearDeviceData(native);
  }
}

/** Makes `handleRejectedToken` read the next 401 as the deletion's confirmation. */
export function recordDeletionRequest(
  native: NativeCapabilities,
): Promise<void> {
  return native.storage.setItem(DELETION_REQUEST_KEY, String(Date.now()));
}

export async function completeDeletion(
  native: NativeCapabilities,
): Promise<void> {
  await endSession(native);
  showToast({ message: i18n.t('settings.deleted') });
}

export async function handleRejectedToken(
  native: NativeCapabilities,
): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) {
    return;
  }
  useSessionStore.setState({ session: null });
  if (await native.storage.getItem(DELETION_REQUEST_KEY)) {
    return completeDeletion(native);
  }
  useSessionStore.setState({ hasExpired: true });
  await native.storage.setItem(EXPIRED_ACCOUNT_KEY, session.account.id);
  await Promise.all([native.keychain.deleteSecret(), clearResponses(native)]);
}
