import { MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH } from '../config/limits';

const USERNAME_PATTERN = new RegExp(
  `^[a-z0-9_]{${MIN_USERNAME_LENGTH},${MAX_USERNAME_LENGTH}}$`,
);

export function normalizeUsername(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export function isValidUsername(username: string): boolean {
  return USERNAME_PATTERN.test(username);
}
