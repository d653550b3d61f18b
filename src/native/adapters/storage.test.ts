import { FileSystem } from 'react-native-file-access';

import { nativeFiles } from './files';
import { nativeKeychain } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => ({ password: 'secret' }),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/documents' },
  FileSystem: {
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));

test('the keychain returns the secret of this installation', async () => {
  FileSystem.exists.mockResolvedValue(true);

  expect(await nativeKeychain.getSecret()).toBe('secret');
});

test('a secret left by a previous installation is ignored', async () => {
  FileSystem.exists.mockResolvedValue(false);

  expect(await nativeKeychain.getSecret()).toBeNull();
});

test('a stored file is moved to the URI that its name gives', async () => {
  await nativeFiles.storeFile('file:///tmp/capture.jpg', 'a.jpg');

  expect(FileSystem.mv).toHaveBeenCalledWith(
    '/tmp/capture.jpg',
    '/documents/uploads/a.jpg',
  );
  expect(nativeFiles.getUri('a.jpg')).toBe('file:///documents/uploads/a.jpg');
});

test('a missing file is not unlinked, which would reject', async () => {
  FileSystem.exists.mockResolvedValue(false);

  await nativeFiles.deleteFile('a.jpg');

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});
