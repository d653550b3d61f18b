import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('reachability is probed on our own server', () => {
  createNetworkMonitor('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j is online: %s', (state, expected) => {
  const onChange = jest.fn();
  createNetworkMonitor('').subscribe(onChange);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(onChange).toHaveBeenCalledWith(expected);
});
