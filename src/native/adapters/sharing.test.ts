import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import { nativeSharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  ['ios', 'https://maps.apple.com/?daddr=1.5,-2&dirflg=w'],
  ['android', 'geo:1.5,-2?q=1.5,-2(Fish%20%26%20chips%20old)'],
])('directions on %s open %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeSharing.openDirections(
    { lat: 1.5, lng: -2 },
    'Fish & chips (old)',
  );

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('the share sheet is told not to reject on cancellation', async () => {
  await nativeSharing.shareText('Hello');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Hello',
    failOnCancel: false,
  });
});
