import type { Billing } from '../src/native/billing';

export function createFakeBilling(): Billing {
  return { getProduct: async () => null };
}
