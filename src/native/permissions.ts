export type PermissionName =
  'location' | 'camera' | 'contacts' | 'notifications';

/** `blocked` can be changed only in the phone's settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type Permissions = {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Asks to upgrade an approximate location permission. Resolves to whether it is now precise. */
  requestPreciseLocation(): Promise<boolean>;
  openSettings(): Promise<void>;
};
