import { claimPush, confirmPush } from '../api/generated';
import { readData } from '../api/httpClient';
import type { NativeCapabilities } from '../native/NativeCapabilities';
import { createPersistedAccountStore } from '../stores/accountStores';
import { getTimeZone } from '../utils/timeZone';
import { formatNotification } from './content';
import { getTarget } from './targets';

/** More than the pushes that can be unconfirmed at once, which the weekly cap bounds at 3. */
const MAX_DISPLAYED_ID_COUNT = 10;

export const displayedPushes = createPersistedAccountStore<{ ids: string[] }>(
  'displayedPushes',
  { ids: [] },
);

let lastDelivery: Promise<unknown> = Promise.resolve();

async function runDelivery(
  { permissions, notifications }: NativeCapabilities,
  notificationId: string,
): Promise<void> {
  if ((await permissions.check('notifications')) !== 'granted') {
    return;
  }
  const path = { notification_id: notificationId };
  const { ids } = displayedPushes.getState();
  if (!ids.includes(notificationId)) {
    const claimedAtMs = Date.now();
    const { push } = await readData(
      claimPush({ path, body: { timeZone: getTimeZone() } }),
    );
    // The app can be suspended during the request and resume in the quiet hours.
    if (!push || Date.now() - claimedAtMs >= push.displayTimeoutMs) {
      return;
    }
    await notifications.show({
      id: notificationId,
      ...formatNotification(push.entry, push.eventCount),
      data: getTarget(push.entry),
    });
    displayedPushes.setState({
      ids: [...ids, notificationId].slice(-MAX_DISPLAYED_ID_COUNT),
    });
  }
  await confirmPush({ path });
}

/**
 * Claims, displays and confirms a push. After a failure at any step it stays due. Calls run one at
 * a time, so that claims keep their order and a repeated id finds its push already displayed.
 */
export function deliverPush(
  native: NativeCapabilities,
  notificationId: string,
): Promise<void> {
  const delivery = lastDelivery.then(() => runDelivery(native, notificationId));
  lastDelivery = delivery.catch(() => {});
  return delivery;
}
