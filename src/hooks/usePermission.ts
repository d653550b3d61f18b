import { useQuery } from '@tanstack/react-query';

import { writeQuery } from '../data/cache';
import { defineQuery } from '../data/resources';
import { useNative } from '../native/NativeCapabilities';
import type { PermissionName, PermissionStatus } from '../native/permissions';

export type Permission = {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the phone's settings once the prompt is blocked. */
  request(): Promise<PermissionStatus>;
};

/** The status is checked again on resume, since the user may have changed it in Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useNative();
  const query = defineQuery({
    type: 'device',
    name: 'permission',
    parameters: name,
    refresh: 'manual',
    request: async () => ({ data: await permissions.check(name) }),
  });
  const { data: status } = useQuery({
    ...query,
    networkMode: 'always',
    staleTime: 0,
  });

  async function request(): Promise<PermissionStatus> {
    if (status === 'blocked') {
      await permissions.openSettings();
      return status;
    }
    const newStatus = await permissions.request(name);
    writeQuery(query, newStatus);
    return newStatus;
  }

  return { status, request };
}
