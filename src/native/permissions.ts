/** `location` may be granted as approximate. `preciseLocation` upgrades it, and requires it. */
export type PermissionName =
  'location' | 'preciseLocation' | 'camera' | 'contacts' | 'notifications';

/** `blocked` can be changed only in the phone's settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type Permissions = {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};
