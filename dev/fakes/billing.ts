import axios from 'axios';

import type { Billing, StoreReceipt } from '../../src/native/billing';
import { useDevice, type DeviceState } from '../device';

/** The dev server signs with keys that its real verifier trusts. */
async function signReceipt(
  purchase: NonNullable<DeviceState['purchase']>,
): Promise<StoreReceipt> {
  return (await axios.post('/api/dev/receipts', purchase)).data;
}

function getAvailableOutcome() {
  const { purchaseOutcome } = useDevice.getState();
  if (purchaseOutcome === 'failure' || purchaseOutcome === 'unavailable') {
    throw new Error(`purchaseOutcome is ${purchaseOutcome}`);
  }
  return purchaseOutcome;
}

/** A pending purchase is paid when `purchaseOutcome` changes from `pending` to `success`. */
export const fakeBilling: Billing = {
  getProduct: async () =>
    useDevice.getState().purchaseOutcome === 'unavailable'
      ? null
      : { price: '€4.99' },
  async buy(accountId) {
    const outcome = getAvailableOutcome();
    if (outcome === 'cancel') {
      return { status: 'cancelled' };
    }
    const purchase = { accountId, purchaseKey: crypto.randomUUID() };
    useDevice.setState({ purchase });
    return outcome === 'pending'
      ? { status: 'pending' }
      : { status: 'purchased', receipt: await signReceipt(purchase) };
  },
  async restore() {
    const { purchase } = useDevice.getState();
    return getAvailableOutcome() !== 'pending' && purchase
      ? signReceipt(purchase)
      : null;
  },
  acknowledge: async () => {},
  watchPurchases: onReceipt =>
    useDevice.subscribe(({ purchase, purchaseOutcome }, previous) => {
      if (
        purchase &&
        previous.purchaseOutcome === 'pending' &&
        purchaseOutcome === 'success'
      ) {
        signReceipt(purchase).then(onReceipt);
      }
    }),
};
