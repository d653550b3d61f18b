export type NetworkMonitor = {
  /** Reports whether the phone has a network now, then each change. Returns the function that unsubscribes. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
};
