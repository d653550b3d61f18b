import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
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
  name: Exclude<PermissionName, 'notifications' | 'preciseLocation'>,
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

async function readPreciseLocationStatus(
  isRequest: boolean,
): Promise<NativeStatus> {
  if (Platform.OS === 'android') {
    const readStatuses = isRequest ? requestMultiple : checkMultiple;
    const statuses = await readStatuses(listNativePermissions('location'));
    return statuses[ANDROID.ACCESS_FINE_LOCATION];
  }
  // Both calls reject without the location permission. The key names an entry of
  // NSLocationTemporaryUsageDescriptionDictionary.
  const accuracy = await (
    isRequest
      ? requestLocationAccuracy({ purposeKey: 'PhotoProof' })
      : checkLocationAccuracy()
  ).catch(() => 'reduced');
  if (accuracy === 'full') {
    return 'granted';
  }
  return isRequest ? 'blocked' : 'denied';
}

/** With `isRequest`, shows the system's prompt first. */
async function readStatus(
  name: PermissionName,
  isRequest: boolean,
): Promise<PermissionStatus> {
  if (name === 'preciseLocation') {
    return convertStatuses([await readPreciseLocationStatus(isRequest)]);
  }
  if (name === 'notifications') {
    const { status } = await (isRequest
      ? requestNotifications(['alert', 'sound'])
      : checkNotifications());
    return convertStatuses([status]);
  }
  const readStatuses = isRequest ? requestMultiple : checkMultiple;
  return convertStatuses(
    Object.values(await readStatuses(listNativePermissions(name))),
  );
}

/** Android's check cannot tell a blocked permission from a new one; only a request can. */
const blockedNames = new Set<PermissionName>();

export const nativePermissions: Permissions = {
  async check(name) {
    const status = await readStatus(name, false);
    return status === 'requestable' && blockedNames.has(name)
      ? 'blocked'
      : status;
  },

  async request(name) {
    const status = await readStatus(name, true);
    if (status === 'blocked') {
      blockedNames.add(name);
    }
    return status;
  },

  openSettings: () => openSettings(),
};

/** Without it, Android 10 and later erase the position from a picked photo. */
export async function requestMediaLocation(): Promise<void> {
  await request(ANDROID.ACCESS_MEDIA_LOCATION);
}
