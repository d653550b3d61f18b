import type { NativeCapabilities } from '../NativeCapabilities';
import { createAudioPlayer } from './audio';
import { unavailableBilling } from './billing';
import { NativeCamera } from './camera/NativeCamera';
import { NativeQrScanner } from './camera/NativeQrScanner';
import { readAppConfig } from './config';
import { nativeContacts } from './contacts';
import { nativeDocuments } from './documents';
import { nativeFiles } from './files';
import { nativeImages } from './images';
import { nativeLocale } from './locale';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkMonitor } from './network';
import { notifeeNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { nativePhotoLibrary } from './photoLibrary';
import { nativeSharing } from './sharing';
import { nativeKeychain, nativeStorage } from './storage';
import { deletePath, TEMPORARY_DIRECTORY } from './temporaryFiles';

export function createNativeCapabilities(): NativeCapabilities {
  const config = readAppConfig();
  // Deletes the files left by a process that was killed while a screen held a photo.
  deletePath(TEMPORARY_DIRECTORY);
  return {
    config,
    map: nativeMap,
    Camera: NativeCamera,
    QrScanner: NativeQrScanner,
    DatePicker: NativeDatePicker,
    images: nativeImages,
    locale: nativeLocale,
    location: nativeLocation,
    permissions: nativePermissions,
    photoLibrary: nativePhotoLibrary,
    documents: nativeDocuments,
    files: nativeFiles,
    contacts: nativeContacts,
    keychain: nativeKeychain,
    storage: nativeStorage,
    network: createNetworkMonitor(),
    notifications: notifeeNotifications,
    audio: createAudioPlayer(),
    sharing: nativeSharing,
    billing: unavailableBilling,
  };
}
