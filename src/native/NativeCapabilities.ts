import { createContext, use, type ComponentType } from 'react';

import type { AppConfig } from '../config/AppConfig';
import type { AudioPlayer } from './audio';
import type { Billing } from './billing';
import type { CameraProps, QrScannerProps } from './camera';
import type { AddressBook } from './contacts';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documents';
import type { FileStore, PhotoLibrary } from './files';
import type { RemoteImages } from './images';
import type { LocaleService } from './locale';
import type { LocationService } from './location';
import type { MapComponents } from './map';
import type { NetworkMonitor } from './network';
import type { LocalNotifications } from './notifications';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { Keychain, KeyValueStorage } from './storage';

/** Everything that needs native code or build settings. An entry point passes it to `App`. */
export type NativeCapabilities = {
  config: AppConfig;
  map: MapComponents;
  Camera: ComponentType<CameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  images: RemoteImages;
  locale: LocaleService;
  location: LocationService;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  documents: DocumentPicker;
  files: FileStore;
  contacts: AddressBook;
  keychain: Keychain;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  notifications: LocalNotifications;
  audio: AudioPlayer;
  sharing: Sharing;
  billing: Billing;
};

export const NativeContext = createContext<NativeCapabilities | null>(null);

export function useNative(): NativeCapabilities {
  const native = use(NativeContext);
  if (!native) {
    throw new Error('useNative requires a NativeContext provider');
  }
  return native;
}
