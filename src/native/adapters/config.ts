import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { AppConfig } from '../../config/AppConfig';

/** The Android emulator reaches its host at 10.0.2.2. */
const DEBUG_DEFAULTS = {
  API_URL: `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8000`,
  CONTACT_EMAIL: 'hello@example.com',
};

function readSetting(name: keyof typeof DEBUG_DEFAULTS): string {
  const value = Config[name] || (__DEV__ && DEBUG_DEFAULTS[name]);
  if (!value) {
    throw new Error(`A release build requires ${name} in .env`);
  }
  return value;
}

export function readAppConfig(): AppConfig {
  const apiUrl = readSetting('API_URL').replace(/\/+$/, '');
  // A release blocks cleartext, which would look like a phone that is always offline.
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`A release build requires an HTTPS API_URL, not ${apiUrl}`);
  }
  return {
    apiUrl,
    contactEmail: readSetting('CONTACT_EMAIL'),
  };
}
