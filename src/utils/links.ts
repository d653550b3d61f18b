import { DEEP_LINK_PREFIX } from '../config/AppConfig';

const PROFILE_LINK_PREFIX = `${DEEP_LINK_PREFIX}users/`;
const UUID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** The server's address may have a path of its own, and messengers append a query. */
const SHARE_PATH_PATTERN = /^(?:[^?#]*\/)?l\/([0-9a-z-]{1,64})(?:[/?#]|$)/i;

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

/** Opens the profile in an installed app. Unlike a share link, it needs no request to make. */
export function buildProfileLink(userId: string): string {
  return PROFILE_LINK_PREFIX + userId;
}

/** Returns the user's id, or null for any other text. */
export function parseProfileLink(text: string): string | null {
  const link = text.trim().toLowerCase();
  const userId = link.slice(PROFILE_LINK_PREFIX.length);
  return link.startsWith(PROFILE_LINK_PREFIX) && isUuid(userId) ? userId : null;
}

/** Takes a URL or its path. The host is ignored, since a token is only ever sent to the API. */
export function parseShareToken(text: string): string | null {
  return SHARE_PATH_PATTERN.exec(text.trim())?.[1] ?? null;
}
