import type { NativeCapabilities } from '../../src/native/NativeCapabilities';
import { recordOutput, useDevice } from '../device';
import { fakeBilling } from './billing';
import { FakeCamera, FakeQrScanner } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { fakeImages } from './FakeImage';
import { fakeMap } from './FakeMap';
import {
  fakeDocuments,
  fakeFiles,
  fakeKeychain,
  fakePhotoLibrary,
  fakeStorage,
} from './storage';
import { fakeNotifications } from './notifications';
import { fakePermissions } from './permissions';

const FIX_INTERVAL_MS = 1_000;
const APPROXIMATE_ACCURACY_M = 2_000;

export const browserCapabilities: NativeCapabilities = {
  config: {
    apiUrl: `${location.origin}/api`,
    contactEmail: 'hello@example.com',
  },
  map: fakeMap,
  Camera: FakeCamera,
  QrScanner: FakeQrScanner,
  DatePicker: FakeDatePicker,
  images: fakeImages,
  files: fakeFiles,
  documents: fakeDocuments,
  photoLibrary: fakePhotoLibrary,
  keychain: fakeKeychain,
  storage: fakeStorage,
  notifications: fakeNotifications,
  billing: fakeBilling,
  locale: {
    getLocale() {
      const { language, region } = new Intl.Locale(
        navigator.language,
      ).maximize();
      const languageTag = `${language}-${region}`;
      const { hour12 } = new Intl.DateTimeFormat(languageTag, {
        hour: 'numeric',
      }).resolvedOptions();
      return {
        languageTag,
        usesMetricSystem: region !== 'US',
        uses24HourClock: !hour12,
      };
    },
  },
  location: {
    watchPosition(onFix) {
      function reportFix() {
        const { lat, lng, isMocked, ...device } = useDevice.getState();
        const accuracyM = device.isApproximate
          ? APPROXIMATE_ACCURACY_M
          : device.accuracyM;
        onFix({ lat, lng, accuracyM, isMocked, timestampMs: Date.now() });
      }
      reportFix();
      const timer = setInterval(reportFix, FIX_INTERVAL_MS);
      const unsubscribe = useDevice.subscribe(reportFix);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  },
  permissions: fakePermissions,
  network: {
    subscribe(onChange) {
      onChange(useDevice.getState().isOnline);
      return useDevice.subscribe(state => onChange(state.isOnline));
    },
  },
  contacts: { listContacts: async () => useDevice.getState().contacts },
  audio: { play: url => recordOutput('audio', url), stop: () => {} },
  sharing: {
    copyText: text => recordOutput('clipboard', text),
    shareText: text => recordOutput('share', text),
    shareFile: uri => recordOutput('shareFile', uri),
    openUrl: url => recordOutput('url', url),
    openDirections: ({ lat, lng }) =>
      recordOutput('directions', `${lat},${lng}`),
  },
};
