import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { CameraProps } from '../src/native/camera';
import type { MapViewProps } from '../src/native/map';
import type { NativeCapabilities } from '../src/native/NativeCapabilities';
import { API_URL } from './fakeApi';
import { createFakeBilling } from './fakeBilling';
import { createFakeNotifications } from './fakeNotifications';

function FakeCamera({ ref }: CameraProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => 'file:///capture.jpg',
  }));
  return null;
}

function FakeMapView({ ref, onCameraChange, children }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveCamera: onCameraChange }));
  return <View>{children}</View>;
}

const resolveWith = <Value,>(value?: Value) =>
  jest.fn(async () => value as Value);

/** In-memory capabilities with every permission granted. Their methods are Jest mocks. */
export function createFakeNative(
  overrides: Partial<NativeCapabilities> = {},
): NativeCapabilities {
  const storedValues = new Map<string, string>();
  return {
    config: { apiUrl: API_URL, contactEmail: 'hello@example.com' },
    map: {
      View: FakeMapView,
      Marker: jest.fn(({ label, onPress, children }) => (
        <Pressable
          role="button"
          aria-label={label ?? undefined}
          aria-hidden={label === null}
          onPress={onPress}
        >
          {children}
        </Pressable>
      )),
      Polygon: jest.fn(() => null),
      Route: jest.fn(() => null),
    },
    Camera: FakeCamera,
    QrScanner: jest.fn(() => null),
    DatePicker: jest.fn(() => null),
    images: {
      Image: jest.fn(() => null),
      thumbnails: {
        listFiles: resolveWith([]),
        writeFile: resolveWith(),
        deleteFile: resolveWith(),
        getUri: name => `file:///${name}`,
      },
      clearCache: resolveWith(),
    },
    locale: {
      getLocale: () => ({
        languageTag: 'en-IE',
        usesMetricSystem: true,
        uses24HourClock: true,
      }),
    },
    location: { watchPosition: jest.fn(() => () => {}) },
    permissions: {
      check: resolveWith('granted' as const),
      request: resolveWith('granted' as const),
      openSettings: resolveWith(),
    },
    photoLibrary: {
      pickOriginal: resolveWith('file:///original.heic'),
      pickAvatar: resolveWith('file:///avatar.jpg'),
    },
    documents: { pickDocuments: resolveWith([]) },
    files: {
      storeFile: resolveWith(),
      getUri: name => `file:///${name}`,
      hasFile: resolveWith(true),
      deleteFile: resolveWith(),
      deleteTemporaryFile: resolveWith(),
      deleteAllFiles: resolveWith(),
      createUploadPart: resolveWith(new Blob(['jpeg'])),
      downloadFile: resolveWith({ uri: 'file:///download', status: 200 }),
    },
    contacts: { listContacts: resolveWith([]) },
    keychain: {
      getSecret: resolveWith(null),
      setSecret: resolveWith(),
      deleteSecret: resolveWith(),
    },
    storage: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => {
        storedValues.set(key, value);
      },
      removeItem: async key => {
        storedValues.delete(key);
      },
      clear: async () => storedValues.clear(),
    },
    network: { subscribe: () => () => {} },
    notifications: createFakeNotifications(),
    audio: { play: resolveWith(), stop: jest.fn() },
    sharing: {
      copyText: jest.fn(),
      shareText: resolveWith(),
      shareFile: resolveWith(),
      openUrl: resolveWith(),
      openDirections: resolveWith(),
    },
    billing: createFakeBilling(),
    ...overrides,
  };
}
