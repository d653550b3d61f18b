import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** Android requires both location permissions in one request, and may grant the coarse one alone. */
function listNativePermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const isIos = Platform.OS === 'ios';
  return {
    location: isIos
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    camera: [isIos ? IOS.CAMERA : ANDROID.CAMERA],
    contacts: [isIos ? IOS.CONTACTS : ANDROID.READ_CONTACTS],
  }[name];
}

/** The library's `denied` means "not granted yet", and `limited` is iOS's selected contacts. */
function convertStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

/** Android's check cannot tell a blocked permission from a new one; only a request can. */
const blockedNames = new Set<PermissionName>();

export const nativePermissions: Permissions = {
  async check(name) {
    const status = convertStatuses(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(listNativePermissions(name))),
    );
    return status === 'requestable' && blockedNames.has(name)
      ? 'blocked'
      : status;
  },

  async request(name) {
    const status = convertStatuses(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(listNativePermissions(name))),
    );
    if (status === 'blocked') {
      blockedNames.add(name);
    }
    return status;
  },

  async requestPreciseLocation() {
    if (Platform.OS === 'ios') {
      // The key names an entry of NSLocationTemporaryUsageDescriptionDictionary.
      return (
        (await requestLocationAccuracy({ purposeKey: 'PhotoProof' })) === 'full'
      );
    }
    const statuses = await requestMultiple(listNativePermissions('location'));
    return statuses[ANDROID.ACCESS_FINE_LOCATION] === 'granted';
  },

  openSettings: () => openSettings(),
};

/** Without it, Android 10 and later erase the position from a picked photo. */
export async function requestMediaLocation(): Promise<void> {
  await request(ANDROID.ACCESS_MEDIA_LOCATION);
}
