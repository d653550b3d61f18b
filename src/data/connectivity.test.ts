import { AxiosError } from 'axios';

import { NETWORK_FAILURE } from '../../test/fakeApi';
import { setUpApp } from '../../test/render';
import {
  monitorConnectivity,
  PROBE_INTERVAL_MS,
  reportRequestError,
} from './connectivity';

beforeEach(() => jest.useFakeTimers());

async function failRequest({ isServerUp }: { isServerUp: boolean }) {
  const server = { isUp: isServerUp };
  const { requests } = setUpApp({
    responses: { 'GET /health': () => (server.isUp ? '' : NETWORK_FAILURE) },
  });
  const subscribe = jest.fn((_onChange: (value: boolean) => void) => () => {});
  const setOnline = jest.fn();
  monitorConnectivity({ subscribe }, setOnline);
  reportRequestError(new AxiosError('Network Error'));
  await jest.advanceTimersByTimeAsync(0);
  return {
    server,
    requests,
    setOnline,
    setHasNetwork: subscribe.mock.calls[0]![0],
  };
}

test('one failed request does not take the app offline', async () => {
  const { setOnline } = await failRequest({ isServerUp: true });

  expect(setOnline).not.toHaveBeenCalledWith(false);
});

test('the app is offline until the server answers again', async () => {
  const { server, setOnline } = await failRequest({ isServerUp: false });
  expect(setOnline).toHaveBeenLastCalledWith(false);

  server.isUp = true;
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(setOnline).toHaveBeenLastCalledWith(true);
});

test('a repeated report of a network does not hide an unreachable server', async () => {
  const { setOnline, setHasNetwork } = await failRequest({ isServerUp: false });

  setHasNetwork(true);

  expect(setOnline).toHaveBeenLastCalledWith(false);
});

test('the server is not probed without a network', async () => {
  const { requests, setHasNetwork } = await failRequest({ isServerUp: false });

  setHasNetwork(false);
  reportRequestError(new AxiosError('Network Error'));
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS * 3);

  expect(requests).toHaveLength(1);
});
