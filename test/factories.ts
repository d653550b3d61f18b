import type { Account, PlaceSummary, UserSummary } from '../src/api/generated';
import type { LocationFix } from '../src/native/location';

export const FLORENCE = { lat: 43.7696, lng: 11.2558 };

export function buildUser(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: 'user-giulia',
    username: 'giulia',
    displayName: 'Giulia',
    photoKey: null,
    color: '#C2418A',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...buildUser({ id: 'user-sam', username: 'sam', displayName: 'Sam' }),
    email: 'sam@example.com',
    isPremium: false,
    isFindableByContacts: false,
    hasFollowedOnlyMessages: false,
    onboardingStep: 'done',
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildPlace(
  overrides: Partial<PlaceSummary> = {},
): PlaceSummary {
  return {
    ...FLORENCE,
    id: 'place-bridge',
    title: 'River bridge',
    category: 'viewpoint',
    photoKey: 'photo-bridge',
    visibility: 'public',
    cityName: 'Florence',
    loveCount: 0,
    checkinCount: 0,
    createdAt: '2020-01-01T00:00:00Z',
    owner: buildUser(),
    isLoved: false,
    saveKind: null,
    privateNote: null,
    publishAt: null,
    ...overrides,
  };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...FLORENCE,
    accuracyM: 8,
    isMocked: false,
    timestampMs: Date.now(),
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
