export type Billing = {
  /** Resolves to null when the store is unavailable. */
  getProduct(): Promise<{ price: string } | null>;
};
