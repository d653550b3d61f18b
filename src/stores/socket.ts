import type { ServerEvent } from '../api/generated';
import type { SocketConnection } from '../api/socketClient';
import { createAccountStore } from './accountStores';

type Listener = (event: ServerEvent) => void;

/** `connection` is a new object after each reconnect, and null in between. */
export const useSocketStore = createAccountStore<{
  connection: SocketConnection | null;
}>({ connection: null });

const listeners = new Set<Listener>();

/** Returns the function that unsubscribes. */
export function subscribeToSocket(listener: Listener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function emitSocketEvent(event: ServerEvent): void {
  listeners.forEach(listener => listener(event));
}
