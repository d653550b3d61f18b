import Config from 'react-native-config';

import { readAppConfig } from './config';

jest.mock('react-native-config', () => ({}));

function configureBuild(isDebug, settings) {
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  Object.assign(Config, { API_URL: '', CONTACT_EMAIL: '', ...settings });
}

afterEach(() => jest.restoreAllMocks());

test('a debug build defaults to the simulator’s host', () => {
  configureBuild(true, {});

  expect(readAppConfig().apiUrl).toBe('http://localhost:8000');
});

test('a trailing slash is removed from API_URL', () => {
  configureBuild(true, { API_URL: 'https://api.example.com/' });

  expect(readAppConfig().apiUrl).toBe('https://api.example.com');
});

test.each([
  [{ CONTACT_EMAIL: 'a@example.com' }, 'requires API_URL'],
  [{ API_URL: 'https://api.example.com' }, 'requires CONTACT_EMAIL'],
  [{ API_URL: 'http://example.com', CONTACT_EMAIL: 'a@example.com' }, 'HTTPS'],
])('a release build refuses the settings %j', (settings, message) => {
  configureBuild(false, settings);

  expect(readAppConfig).toThrow(message);
});
