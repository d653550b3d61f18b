export type StoreReceipt = {
  store: 'apple' | 'google';
  /** Apple's signed transaction, or Google's `originalJson`, unchanged. */
  signedData: string;
  /** Google only. */
  signature?: string | null;
};

export type PurchaseResult =
  | { status: 'purchased'; receipt: StoreReceipt }
  | { status: 'cancelled' | 'pending' };

/** Sells the one product, which removes the save limit. A failure of the store rejects. */
export type Billing = {
  /** Resolves to null when the store is unavailable. `price` is localized by the store. */
  getProduct(): Promise<{ price: string } | null>;
  /** The store signs `accountId` into the receipt. */
  buy(accountId: string): Promise<PurchaseResult>;
  /** Resolves to null when the store account does not own the product. */
  restore(): Promise<StoreReceipt | null>;
  /** Call after the server accepts `receipt`. Google refunds after 3 unacknowledged days. */
  acknowledge(receipt: StoreReceipt): Promise<void>;
  /**
   * Reports unacknowledged purchases that no `buy` call is waiting for: those of an earlier
   * run, and pending ones as they are paid. Returns the function that stops it.
   */
  watchPurchases(onReceipt: (receipt: StoreReceipt) => void): () => void;
};
