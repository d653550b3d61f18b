import { useEffect } from 'react';

import { ignoreNotFound } from '../api/errors';
import { getPlace } from '../api/generated';
import { readData } from '../api/httpClient';
import { useAccount } from '../auth/useSession';
import { reportRequestError } from '../data/connectivity';
import { i18n } from '../i18n';
import { enqueueWrite, retryEntry } from '../outbox/actions';
import { useOutbox } from '../outbox/store';
import { createPersistedAccountStore } from '../stores/accountStores';
import { showToast } from '../stores/toasts';
import { useIsOnline } from './useIsOnline';

/** Set by the Paywall, and kept after it closes, since a pending payment can be approved days later. */
const useAwaitedUnlock = createPersistedAccountStore('awaitedUnlock', {
  isAwaited: false,
  placeId: null as string | null,
});

/** `placeId` is the place whose save failed with `save_limit_reached`. */
export function awaitUnlock(placeId: string | null): void {
  useAwaitedUnlock.setState({ isAwaited: true, placeId });
}

async function completeUnlock(placeId: string | null): Promise<void> {
  // Not through the cache, which cancels a request when its resource is invalidated.
  const place =
    placeId &&
    (await readData(getPlace({ path: { place_id: placeId } })).catch(
      ignoreNotFound,
    ));
  useAwaitedUnlock.setState({ isAwaited: false, placeId: null });
  if (place) {
    enqueueWrite({ type: 'save', place, isSaved: true });
  }
  for (const { id, errorCode, status } of useOutbox.getState().entries) {
    if (status === 'refused' && errorCode === 'save_limit_reached') {
      retryEntry(id);
    }
  }
  showToast({
    message: i18n.t(
      place ? 'purchases.unlockedAndSaved' : 'purchases.unlocked',
    ),
  });
}

/** A purchase, a restore and a pending payment's approval all end in the account becoming premium. */
export function useUnlockCompletion(): void {
  const { isPremium } = useAccount();
  const isOnline = useIsOnline();
  const { isAwaited, placeId } = useAwaitedUnlock();

  useEffect(() => {
    if (isPremium && isAwaited && isOnline) {
      completeUnlock(placeId).catch(reportRequestError);
    }
  }, [isPremium, isAwaited, isOnline, placeId]);
}
