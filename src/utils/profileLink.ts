import { DEEP_LINK_PREFIX } from '../config/AppConfig';

const PROFILE_LINK_PREFIX = `${DEEP_LINK_PREFIX}users/`;
const PROFILE_LINK_PATTERN = new RegExp(
  `^${PROFILE_LINK_PREFIX}([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$`,
);

export function buildProfileLink(userId: string): string {
  return PROFILE_LINK_PREFIX + userId;
}

/** Returns the user's id, or null for any other text. */
export function parseProfileLink(text: string): string | null {
  return PROFILE_LINK_PATTERN.exec(text.trim().toLowerCase())?.[1] ?? null;
}
