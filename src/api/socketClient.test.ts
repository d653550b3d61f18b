import {
  getReconnectDelayMs,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  startSocketClient,
} from './socketClient';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  sentEvents: object[] = [];
  close = jest.fn();
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    sockets.push(this);
  }

  send(frame: string) {
    this.sentEvents.push(JSON.parse(frame));
  }

  receiveEvent(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }

  authenticate() {
    this.onopen?.();
    this.receiveEvent('auth:ok');
  }
}

function startClient() {
  const callbacks = {
    onConnectionChange: jest.fn(),
    onEvent: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const options = { apiUrl: 'https://api.test/v1', token: 'secret' };
  return {
    ...callbacks,
    stopClient: startSocketClient({ ...options, ...callbacks }),
  };
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

test('the token is sent in the first frame, not in the address', () => {
  startClient();
  sockets[0].authenticate();

  expect(sockets[0].url).toBe('wss://api.test/v1/socket');
  expect(sockets[0].sentEvents).toEqual([{ type: 'auth', token: 'secret' }]);
});

test('the reconnect delay doubles up to 30 s, less up to half as jitter', () => {
  expect([0, 1, 2, 9].map(getReconnectDelayMs)).toEqual([
    1_000, 2_000, 4_000, 30_000,
  ]);
  jest.spyOn(Math, 'random').mockReturnValue(1);
  expect(getReconnectDelayMs(9)).toBe(15_000);
});

test('failures lengthen the delay, and a success resets it', () => {
  startClient();
  sockets[0].onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1_000);
  sockets[1].onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(2);

  jest.advanceTimersByTime(1);
  sockets[2].authenticate();
  sockets[2].onclose?.({ code: 1012 });
  jest.advanceTimersByTime(1_000);
  expect(sockets).toHaveLength(4);
});

test('an answered heartbeat keeps the socket', () => {
  startClient();
  sockets[0].authenticate();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  sockets[0].receiveEvent('pong');
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(sockets[0].sentEvents).toContainEqual({ type: 'ping' });
  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('an unanswered heartbeat replaces the socket', () => {
  const { onConnectionChange } = startClient();
  sockets[0].authenticate();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1_000);

  expect(onConnectionChange).toHaveBeenLastCalledWith(null);
  expect(sockets).toHaveLength(2);
});

test('a lost connection discards events', () => {
  const { onConnectionChange } = startClient();
  sockets[0].authenticate();
  const [connection] = onConnectionChange.mock.calls[0];
  sockets[0].onclose?.({ code: 1006 });
  connection.sendEvent({ type: 'ping' });

  expect(sockets[0].sentEvents).toHaveLength(1);
});

test('a revoked session is reported and not retried', () => {
  const { onUnauthorized } = startClient();
  sockets[0].onclose?.({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('stopping cancels a pending reconnect', () => {
  const { stopClient } = startClient();
  sockets[0].onclose?.({ code: 1006 });
  stopClient();

  expect(jest.getTimerCount()).toBe(0);
});
