export type NetworkMonitor = {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
};
