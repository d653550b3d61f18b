import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the library’s own probe never runs', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j is online: %s', (state, expected) => {
  const onChange = jest.fn();
  createNetworkMonitor().subscribe(onChange);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(onChange).toHaveBeenCalledWith(expected);
});
