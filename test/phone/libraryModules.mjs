/** Fakes of the libraries' native modules. One that is not listed does nothing; see process.mjs. */
import { randomBytes } from 'node:crypto';

import { API_URL } from './api.mjs';
import { WINDOW } from './fabric.mjs';
import { POSITION } from './samples.mjs';
import { createConstantsModule } from './stub.mjs';

export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const resolveEmpty = async () => {};

function createFileAccess({ api, device }) {
  const { files } = device;
  const completionListeners = new Set();
  const listPaths = path =>
    [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));
  function requireFile(path) {
    if (!files.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(path);
  }
  const describeFile = path => ({
    path,
    filename: path.split('/').at(-1),
    size: 1_000,
    lastModified: 0,
    type: 'file',
  });
  const subscribe = listeners => listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  return createConstantsModule(
    { CacheDir: '/cache', DocumentDir: '/documents' },
    {
      exists: async path => listPaths(path).length > 0,
      mkdir: async path => path,
      ls: async path => listPaths(path).map(key => describeFile(key).filename),
      stat: async path => describeFile(path),
      statDir: async path => listPaths(path).map(describeFile),
      readFile: async path => requireFile(path).text,
      writeFile: async (path, text) => files.set(path, { text }),
      cp: async (source, target) => files.set(target, requireFile(source)),
      async mv(source, target) {
        files.set(target, requireFile(source));
        files.delete(source);
      },
      unlink: async path => listPaths(path).forEach(key => files.delete(key)),
      fetch(requestId, url, { method = 'GET', headers, path }) {
        const status = api.respond({ method, url, headers })?.status ?? 503;
        files.set(path, { text: '' });
        const event = { requestId, status, ok: status < 300, headers: {}, url };
        queueMicrotask(() =>
          completionListeners.forEach(listener => listener(event)),
        );
      },
      onFetchComplete: subscribe(completionListeners),
      onFetchError: subscribe(new Set()),
      onFetchProgress: subscribe(new Set()),
    },
  );
}

function createPermissions({ device }) {
  const getStatus = name =>
    device.isLocationApproximate && name.endsWith('FINE_LOCATION')
      ? 'denied'
      : 'granted';
  const getStatuses = async names =>
    Object.fromEntries(names.map(name => [name, getStatus(name)]));
  const getAccuracy = async () =>
    device.isLocationApproximate ? 'reduced' : 'full';
  const getNotificationStatus = async () => ({
    status: 'granted',
    settings: {},
  });
  return {
    check: async name => getStatus(name),
    request: async name => getStatus(name),
    checkMultiple: getStatuses,
    requestMultiple: getStatuses,
    checkLocationAccuracy: getAccuracy,
    requestLocationAccuracy: getAccuracy,
    checkNotifications: getNotificationStatus,
    requestNotifications: getNotificationStatus,
    openSettings: resolveEmpty,
  };
}

function createGeolocation({ device, runtime, emit }) {
  let timerId;
  function reportFix() {
    emit('geolocationDidChange', {
      coords: { latitude: POSITION.lat, longitude: POSITION.lng, accuracy: 8 },
      timestamp: device.clock.nowMs,
    });
  }
  return {
    startObserving() {
      device.record('watchLocation');
      device.isWatchingLocation = true;
      // Approximate fixes are minutes apart.
      if (!device.isLocationApproximate) {
        queueMicrotask(reportFix);
        timerId = runtime.global.setInterval(reportFix, 5_000);
      }
    },
    stopObserving() {
      device.isWatchingLocation = false;
      runtime.global.clearInterval(timerId);
    },
  };
}

export function createLibraryModules(host) {
  const { device } = host;
  const { storage, record } = device;
  const pickPhoto = () =>
    `file://${device.createFile({ isPhoto: true, exif: POSITION })}`;
  return {
    AudioAPIModule: {},
    FastImageViewModule: {
      clearMemoryCache: resolveEmpty,
      clearDiskCache: resolveEmpty,
    },
    FileAccess: createFileAccess(host),
    ImagePicker: {
      launchImageLibrary(options, callback) {
        record('imagePicker', options);
        callback({ assets: [{ uri: pickPhoto() }] });
      },
    },
    KeyboardController: createConstantsModule({ keyboardBorderRadius: 0 }),
    NotifeeApiModule: {
      ANDROID_API_LEVEL: 35,
      createChannel: resolveEmpty,
      cancelAllNotifications: resolveEmpty,
      displayNotification: async notification =>
        record('notification', notification),
      getInitialNotification: async () =>
        device.launchNotification && {
          notification: device.launchNotification,
        },
    },
    RCTContacts: {
      getAllWithoutPhotos: async () => [
        {
          recordID: '1',
          givenName: 'Ada',
          emailAddresses: [{ email: 'ada@example.com' }],
        },
      ],
    },
    ReanimatedModule: { installTurboModule: () => true },
    RNAsyncStorage: {
      getValues: async (_database, keys) =>
        keys.map(key => ({ key, value: storage.get(key) })),
      setValues: async (_database, entries) =>
        entries.forEach(({ key, value }) => storage.set(key, value)),
      removeValues: async (_database, keys) =>
        keys.forEach(key => storage.delete(key)),
      getKeys: async () => [...storage.keys()],
      clearStorage: async () => storage.clear(),
    },
    RNBackgroundFetch: {
      configure: async options => record('configureWakeUps', options),
      finish: taskId => record('finishWakeUp', taskId),
    },
    RNCClipboard: { setString: text => record('clipboard', text) },
    RNCConfigModule: {
      getConfig: () => ({
        config: { API_URL, CONTACT_EMAIL: 'hello@example.com' },
      }),
    },
    RNCGeolocation: createGeolocation(host),
    RNCNetInfo: { getCurrentState: async () => device.network },
    RNCSafeAreaContext: createConstantsModule({
      initialWindowMetrics: {
        insets: INSETS,
        frame: { x: 0, y: 0, ...WINDOW },
      },
    }),
    RNDocumentPicker: {
      async pick(options) {
        record('documentPicker', options);
        return [
          {
            uri: 'content://photo',
            name: 'photo.jpg',
            type: 'image/jpeg',
            nativeType: 'image/jpeg',
            size: 1_000,
          },
        ];
      },
      keepLocalCopy: async () => [{ status: 'success', localUri: pickPhoto() }],
    },
    RNGestureHandlerModule: { install: () => true },
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNKeychainManager: {
      getGenericPasswordForOptions: async () =>
        device.keychainItem
          ? { password: device.keychainItem.password }
          : false,
      async setGenericPasswordForOptions(options, _username, password) {
        device.keychainItem = { ...options, password };
      },
      async resetGenericPasswordForOptions() {
        device.keychainItem = null;
      },
    },
    RNLocalize: {
      getLocales: () => [
        { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
      ],
      getCountry: () => 'GB',
      uses24HourClock: () => true,
      usesMetricSystem: () => true,
    },
    RNPermissions: createPermissions(host),
    RNShare: createConstantsModule(
      {},
      {
        async open(options) {
          record('share', options);
          return { success: true, message: '' };
        },
      },
    ),
    RNSModule: {},
    WorkletsModule: {},
  };
}
