import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Dirs, FileSystem } from 'react-native-file-access';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Keychain, KeyValueStorage } from '../storage';
import { createChunkedStorage } from './chunkedStorage';

const SERVICE = 'app.hereabouts.session';
/** iOS keeps keychain items after an uninstall, but not this file. */
const INSTALLATION_MARKER_PATH = `${Dirs.DocumentDir}/installation`;

export const nativeStorage: KeyValueStorage = createChunkedStorage(
  createAsyncStorage('hereabouts'),
);

export const nativeKeychain: Keychain = {
  async getSecret() {
    if (!(await FileSystem.exists(INSTALLATION_MARKER_PATH))) {
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setSecret(secret) {
    await setGenericPassword('session', secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await FileSystem.writeFile(INSTALLATION_MARKER_PATH, '');
  },
  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
