import type { Page } from '@playwright/test';

import { FLORENCE, offsetPosition, type ApiUser } from './api';
import { getButton } from './device';

const PLACES = [
  { title: 'Ben’s espresso', category: 'cafe' },
  { title: 'Marble fountain', category: 'photo' },
  { title: 'River bridge', category: 'viewpoint' },
  { title: 'Łódź dumplings', category: 'food' },
  { title: 'Rose garden', category: 'nature' },
  { title: 'Hill terrace', category: 'viewpoint' },
] as const;

/** Two rows of three places, 2 km apart. */
export async function createPlaces(
  user: ApiUser,
  count: number = PLACES.length,
) {
  const places = [];
  for (const [index, place] of PLACES.slice(0, count).entries()) {
    const offset = { northM: index < 3 ? 0 : 2_000, eastM: (index % 3) * 300 };
    places.push(
      await user.createPlace({ ...place, ...offsetPosition(FLORENCE, offset) }),
    );
  }
  return places;
}

export const getSearchField = (page: Page) =>
  page.getByRole('textbox', { name: 'Search or ask anything' });

export async function askAssistant(page: Page, text: string) {
  await getButton(page, 'Search').click();
  await getSearchField(page).fill(text);
  await getSearchField(page).press('Enter');
}
