import type { Page } from '@playwright/test';

import { FLORENCE, offsetPosition } from '../support/api';
import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import { askAssistant, createPlaces, getSearchField } from '../support/search';

test('search ignores accents and apostrophes', async ({
  createUser,
  openApp,
}) => {
  await createPlaces(await createUser('giulia'), 4);
  const page = await openApp(await createUser('sam'), { path: '/search' });

  await getSearchField(page).fill('bens');
  await expect(getButton(page, /^Ben’s espresso/)).toBeVisible();
  await getSearchField(page).fill('lodz');

  await expect(getButton(page, /^Łódź dumplings/)).toBeVisible();
  await expect(getButton(page, 'Łódź, Poland')).toBeVisible();
});

test('removing a chip widens the answer', async ({ createUser, openApp }) => {
  await createPlaces(await createUser('giulia'), 3);
  const page = await openApp(await createUser('sam'));
  await askAssistant(page, 'coffee near me');
  await expect(page.getByText(/^One cafe/)).toBeVisible();

  await getButton(page, 'Remove Coffee').click();

  await expect(page.getByText(/^3 places, all within/)).toBeVisible();
});

test('an answer quotes the note, and reports an unmatched term', async ({
  createUser,
  openApp,
}) => {
  const giulia = await createUser('giulia');
  await giulia.createPlace({
    title: 'Da Nino',
    category: 'food',
    note: 'Cash only. Wood-fired pizza and nothing else.',
  });
  const page = await openApp(await createUser('sam'));

  await askAssistant(page, 'pizza');
  await expect(
    getButton(page, /^Da Nino.*“Wood-fired pizza and nothing else”$/),
  ).toBeVisible();
  await getSearchField(page).fill('I want sushi');
  await getSearchField(page).press('Enter');

  await expect(page.getByText('I found nothing for “sushi”.')).toBeVisible();
  await expect(getButton(page, /^Da Nino.*Similar: Restaurants/)).toBeVisible();
});

test('"near me" follows the phone while the map is elsewhere', async ({
  createUser,
  openApp,
}) => {
  await createPlaces(await createUser('giulia'), 1);
  const page = await openApp(await createUser('sam'), { path: '/search' });
  await getSearchField(page).fill('lisbon');
  await getButton(page, 'Lisbon, Portugal').click();

  await askAssistant(page, 'coffee near me');

  await expect(getButton(page, 'Remove Near you')).toBeVisible();
  await expect(getButton(page, /^Ben’s espresso, \d/)).toBeVisible();
});

test.describe('a deleted place', () => {
  let page: Page;

  test.beforeEach(async ({ createUser, openApp }) => {
    const ada = await createUser('ada');
    await ada.createPlace({ title: 'Corner table', category: 'cafe' });
    await ada.createPlace({
      title: 'Garden table',
      category: 'cafe',
      ...offsetPosition(FLORENCE, { northM: 400 }),
    });
    page = await openApp(ada);
    await askAssistant(page, 'cafes');
  });

  async function deletePlace(label: RegExp) {
    await getButton(page, label).click();
    await getButton(page, 'More options').click();
    await getButton(page, 'Delete place').click();
    await getButton(page, 'Delete').click();
  }

  test('leaves the answer', async () => {
    await deletePlace(/^Corner table, \d/);

    await expect(page.getByText(/^(1|One) cafe/)).toBeVisible();
  });

  test('leaves the results on the map', async () => {
    await getButton(page, 'Show on map').click();

    await deletePlace(/^Corner table, new/);

    await expect(page.getByText('1 place on the map')).toBeVisible();
  });
});
