import { isRetryableError } from '../api/errors';
import { getHealth } from '../api/generated';
import type { NetworkMonitor } from '../native/network';

export const PROBE_INTERVAL_MS = 5_000;

let onRequestError: (() => void) | undefined;

/** Starts a probe of the server if `error` may mean that it is unreachable. */
export function reportRequestError(error: unknown): void {
  if (isRetryableError(error)) {
    onRequestError?.();
  }
}

/** Online means that the phone has a network and the server answers. Returns the stop function. */
export function monitorConnectivity(
  network: NetworkMonitor,
  setOnline: (isOnline: boolean) => void,
): () => void {
  let hasNetwork = true;
  let activeProbe: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe() {
    clearTimeout(timer);
    activeProbe?.abort();
    activeProbe = undefined;
  }

  async function probeServer() {
    const { signal } = (activeProbe = new AbortController());
    const isReachable = await getHealth({ signal }).then(
      () => true,
      () => false,
    );
    if (signal.aborted) {
      return;
    }
    if (isReachable) {
      activeProbe = undefined;
    } else {
      timer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
    setOnline(isReachable);
  }

  onRequestError = () => {
    if (hasNetwork && !activeProbe) {
      probeServer();
    }
  };
  const unsubscribe = network.subscribe(isConnected => {
    // The monitor also reports signal strength changes, which do not affect reachability.
    if (isConnected !== hasNetwork || !activeProbe) {
      hasNetwork = isConnected;
      cancelProbe();
      setOnline(isConnected);
    }
  });

  return () => {
    onRequestError = undefined;
    cancelProbe();
    unsubscribe();
  };
}
