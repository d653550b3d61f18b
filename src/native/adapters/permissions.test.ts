import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

import { nativePermissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  [{ fine: 'denied', coarse: 'granted' }, 'granted'],
  [{ contacts: 'limited' }, 'granted'],
  [{ camera: 'denied' }, 'requestable'],
  [{ camera: 'blocked' }, 'blocked'],
  [{ camera: 'unavailable' }, 'blocked'],
])('the statuses %j mean %s', async (statuses, expected) => {
  checkMultiple.mockResolvedValue(statuses);

  expect(await nativePermissions.check('location')).toBe(expected);
});

test('a blocked request is remembered, since Android’s check reports it as denied', async () => {
  requestMultiple.mockResolvedValue({ camera: 'blocked' });
  checkMultiple.mockResolvedValue({ camera: 'denied' });

  await nativePermissions.request('camera');

  expect(await nativePermissions.check('camera')).toBe('blocked');
});

test('on Android a coarse grant is not a precise location', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  checkMultiple.mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await nativePermissions.check('preciseLocation')).toBe('requestable');
});

test.each([
  ['full', 'granted'],
  ['reduced', 'requestable'],
])('on iOS the accuracy %s means %s', async (accuracy, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  checkLocationAccuracy.mockResolvedValue(accuracy);

  expect(await nativePermissions.check('preciseLocation')).toBe(expected);
});
