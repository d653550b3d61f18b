import type { InboxEntry } from '../src/api/generated';
import type { PermissionStatus } from '../src/native/permissions';
import { buildPlace } from './factories';
import { createFakeNative } from './fakeNative';

export function buildEntry(overrides: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: 'entry-1',
    type: 'trending',
    actor: null,
    place: buildPlace(),
    areaId: null,
    areaCityName: null,
    isActorFollowed: false,
    sharedList: null,
    meetup: null,
    hiddenContent: null,
    isRead: false,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildPermissions(status: PermissionStatus) {
  return { ...createFakeNative().permissions, check: async () => status };
}
