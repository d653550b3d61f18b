import type { Profile, UserListItem } from '../src/api/generated';
import { buildUser } from './factories';

export function buildUserListItem(
  overrides: Partial<UserListItem> = {},
): UserListItem {
  return {
    ...buildUser(),
    isFollowee: false,
    isFollower: false,
    placeCount: 0,
    areaCount: 0,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildUserListItem(),
    followerCount: 0,
    followeeCount: 0,
    ownDetails: null,
    ...overrides,
  };
}
