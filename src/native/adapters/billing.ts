import type { Billing } from '../billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('This build has no store billing adapter');
}

/** The app has no billing library. A release that sells the unlock passes its own `Billing`. */
export const unavailableBilling: Billing = {
  getProduct: async () => null,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  acknowledge: rejectAsUnavailable,
  watchPurchases: () => () => {},
};
