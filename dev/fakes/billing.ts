import type { Billing } from '../../src/native/billing';

export const fakeBilling: Billing = { getProduct: async () => null };
