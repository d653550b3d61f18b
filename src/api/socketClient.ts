import type { ClientEvent, ServerEvent } from './generated';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** One authenticated socket. Events sent after it has closed are discarded. */
export type SocketConnection = { sendEvent(event: ClientEvent): void };

type Options = {
  apiUrl: string;
  token: string;
  /** Called with each new connection, and with null when it is lost. */
  onConnectionChange(connection: SocketConnection | null): void;
  onEvent(event: ServerEvent): void;
  onUnauthorized(): void;
};

/** Jitter keeps the clients of a restarted server from reconnecting simultaneously. */
export function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delayMs * (1 - Math.random() / 2);
}

/** Keeps a socket open, reconnecting as needed, until the returned function is called. */
export function startSocketClient(options: Options): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/socket`;
  let socket: WebSocket | undefined;
  let failureCount = 0;
  // At most one timer is pending: the response timeout, the next heartbeat or the reconnect.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
      options.onConnectionChange(null);
    }
  }

  function scheduleReconnect() {
    closeConnection();
    setTimer(openConnection, getReconnectDelayMs(failureCount++));
  }

  function openConnection() {
    const newSocket = (socket = new WebSocket(url));
    let isAwaitingResponse = true;
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);

    function sendEvent(event: ClientEvent) {
      if (newSocket !== socket) {
        return;
      }
      newSocket.send(JSON.stringify(event));
      // Android reports a dead connection as open, so only a response proves that it is alive.
      if (!isAwaitingResponse && event.type !== 'chat:leave') {
        isAwaitingResponse = true;
        setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
      }
    }

    newSocket.onopen = () => sendEvent({ type: 'auth', token: options.token });
    newSocket.onmessage = ({ data }) => {
      isAwaitingResponse = false;
      setTimer(() => sendEvent({ type: 'ping' }), HEARTBEAT_INTERVAL_MS);
      const event: ServerEvent = JSON.parse(data);
      if (event.type === 'auth:ok') {
        failureCount = 0;
        options.onConnectionChange({ sendEvent });
      }
      options.onEvent(event);
    };
    newSocket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        closeConnection();
        options.onUnauthorized();
      } else {
        scheduleReconnect();
      }
    };
  }

  openConnection();
  return closeConnection;
}
