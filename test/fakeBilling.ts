import type { Billing, StoreReceipt } from '../src/native/billing';

export const FAKE_RECEIPT: StoreReceipt = {
  store: 'apple',
  signedData: 'signed-transaction',
};

export type PurchaseOutcome = 'success' | 'cancel' | 'failure' | 'pending';

export function createFakeBilling(outcome: PurchaseOutcome = 'success') {
  const listeners = new Set<(receipt: StoreReceipt) => void>();
  let isOwned = false;

  const billing: Billing = {
    getProduct: async () => ({ price: '€4.99' }),
    async buy() {
      if (outcome === 'failure') {
        throw new Error('The fake store declined the purchase');
      }
      if (outcome !== 'success') {
        return { status: outcome === 'cancel' ? 'cancelled' : 'pending' };
      }
      isOwned = true;
      return { status: 'purchased', receipt: FAKE_RECEIPT };
    },
    restore: async () => (isOwned ? FAKE_RECEIPT : null),
    acknowledge: jest.fn(async () => {}),
    watchPurchases(onReceipt) {
      listeners.add(onReceipt);
      return () => listeners.delete(onReceipt);
    },
  };

  function completePendingPurchase() {
    isOwned = true;
    listeners.forEach(onReceipt => onReceipt(FAKE_RECEIPT));
  }

  return { ...billing, completePendingPurchase };
}
