import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { nativePhotoLibrary } from './photoLibrary';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { exists: async () => true, mv: jest.fn() },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { images: 'image/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('the original is picked at full quality and size, which keeps its EXIF', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///a.jpg' }],
    });

    await nativePhotoLibrary.pickOriginal();

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      quality: 1,
      assetRepresentationMode: 'compatible',
    });
  });

  test('a resolved error code rejects', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(nativePhotoLibrary.pickOriginal()).rejects.toThrow('others');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pick.mockResolvedValue([{ uri: 'content://photo' }]);
  });

  test('the original comes from the file picker, as a local copy', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///copy' },
    ]);

    expect(await nativePhotoLibrary.pickOriginal()).toMatch(
      'file:///cache/temporary/',
    );
    expect(pick).toHaveBeenLastCalledWith({ mode: 'open', type: ['image/*'] });
  });

  test('a failed copy rejects', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'no space' },
    ]);

    await expect(nativePhotoLibrary.pickOriginal()).rejects.toThrow('no space');
  });

  test('cancelling gives null', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativePhotoLibrary.pickOriginal()).toBeNull();
  });
});
