import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type {
  PlaceCreation,
  PlaceDetail,
  PlaceSummary,
} from '../../src/api/generated';
import { FLORENCE, type ApiUser } from './api';

export const getFilterField = (page: Page) =>
  page.getByRole('textbox', { name: /^Filter by name/ });

export const getMarker = (page: Page, title: string) =>
  page.locator(`.maplibregl-marker[aria-label^="${title}"]`);

export const getRow = (page: Page, title: string) =>
  page.locator(`button[aria-label^="${title}, "]:not(.maplibregl-marker)`);

export const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export async function openMyMap(page: Page, tabName: string) {
  await selectTab(page, 'My Map');
  await selectTab(page, tabName);
}

export async function listPrivatePlaces(
  user: ApiUser,
): Promise<PlaceSummary[]> {
  return (await user.send('GET', '/me/map?section=private')).items;
}

/** A private place without a photo. */
export function createPrivatePlace(
  user: ApiUser,
  fields: Partial<PlaceCreation> & { title: string },
): Promise<PlaceDetail> {
  const defaults = {
    id: randomUUID(),
    category: 'other',
    visibility: 'private',
  };
  return user.send('POST', '/places', { ...FLORENCE, ...defaults, ...fields });
}
