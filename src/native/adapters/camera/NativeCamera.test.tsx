import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { FileSystem } from 'react-native-file-access';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

import { NativeCamera } from './NativeCamera';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { exists: async () => true, mv: jest.fn() },
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-location', () => ({
  createLocation: (lat, lng) => `native location ${lat},${lng}`,
}));

function renderCamera(device) {
  const capturePhotoToFile = jest.fn(async () => ({
    filePath: '/tmp/photo.jpg',
  }));
  const [ref, onError] = [createRef(), jest.fn()];
  useCameraDevice.mockReturnValue(device);
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  render(<NativeCamera ref={ref} facing="back" isActive onError={onError} />);
  const capturePhoto = () =>
    ref.current.capturePhoto({ position: { lat: 1, lng: 2 }, isFlashOn: true });
  return { capturePhoto, capturePhotoToFile, onError };
}

test('the capture gets the native location object of the given position', async () => {
  const { capturePhoto, capturePhotoToFile } = renderCamera({ hasFlash: true });

  await capturePhoto();

  expect(capturePhotoToFile.mock.lastCall[0].location).toBe(
    'native location 1,2',
  );
});

test('the captured file moves to the temporary directory', async () => {
  const uri = await renderCamera({}).capturePhoto();

  expect(uri).toMatch('file:///cache/temporary/');
  expect(FileSystem.mv).toHaveBeenLastCalledWith(
    '/tmp/photo.jpg',
    uri.replace('file://', ''),
  );
});

test('the flash stays off on a camera that has none', async () => {
  const { capturePhoto, capturePhotoToFile } = renderCamera({
    hasFlash: false,
  });

  await capturePhoto();

  expect(capturePhotoToFile.mock.lastCall[0].flashMode).toBe('off');
});

test('a missing camera is reported', () => {
  jest.useFakeTimers();
  const { onError } = renderCamera(undefined);

  act(() => jest.runOnlyPendingTimers());

  expect(onError).toHaveBeenCalled();
});
