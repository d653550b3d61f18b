import Geolocation from '@react-native-community/geolocation';

import { nativeLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

function startWatch() {
  jest.clearAllMocks();
  jest.useFakeTimers();
  const onFix = jest.fn();
  const stopWatch = nativeLocation.watchPosition(onFix);
  const [reportPosition, reportError] = Geolocation.watchPosition.mock.lastCall;
  return { onFix, stopWatch, reportPosition, reportError };
}

test('a fix keeps its mocked flag and its own time', () => {
  const { onFix, reportPosition } = startWatch();

  reportPosition({
    coords: { latitude: 1, longitude: 2, accuracy: 9 },
    timestamp: 5,
    mocked: true,
  });

  expect(onFix).toHaveBeenCalledWith({
    lat: 1,
    lng: 2,
    accuracyM: 9,
    isMocked: true,
    timestampMs: 5,
  });
});

test('a fix with a negative accuracy is dropped', () => {
  const { onFix, reportPosition } = startWatch();

  reportPosition({
    coords: { latitude: 1, longitude: 2, accuracy: -1 },
    timestamp: 5,
  });

  expect(onFix).not.toHaveBeenCalled();
});

test('the watch restarts after an error', () => {
  startWatch().reportError();

  jest.runOnlyPendingTimers();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('a stopped watch does not restart', () => {
  const { reportError, stopWatch } = startWatch();
  reportError();

  stopWatch();
  jest.runOnlyPendingTimers();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});
