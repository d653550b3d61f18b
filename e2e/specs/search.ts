import type { Page } from '@playwright/test';

import { chooseMenuItem, waitUntilTappable } from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import {
  getButton,
  getDevice,
  getOutput,
  setOnline,
  waitUntilStored,
} from '../support/device';
import { expect, test } from '../support/fixtures';

const PLACES = [
  { title: 'Ben’s espresso', category: 'cafe' },
  { title: 'Marble fountain', category: 'photo' },
  { title: 'River bridge', category: 'viewpoint' },
  { title: 'Łódź dumplings', category: 'food' },
  { title: 'Rose garden', category: 'nature' },
  { title: 'Hill terrace', category: 'viewpoint' },
] as const;

/** Two rows of three places, 2 km apart. */
async function createPlaces(user: ApiUser, count: number = PLACES.length) {
  const places = [];
  for (const [index, place] of PLACES.slice(0, count).entries()) {
    const offset = { northM: index < 3 ? 0 : 2_000, eastM: (index % 3) * 300 };
    places.push(
      await user.createPlace({ ...place, ...offsetPosition(FLORENCE, offset) }),
    );
  }
  return places;
}

const getSearchField = (page: Page) =>
  page.getByRole('textbox', { name: 'Search or ask anything' });
const getHandles = (page: Page) => getButton(page, /^Options for/);
const getHandle = (page: Page, title: string) =>
  getButton(page, `Options for ${title}`);

async function askAssistant(page: Page, text: string) {
  await getButton(page, 'Search').click();
  await getSearchField(page).fill(text);
  await getSearchField(page).press('Enter');
}

async function expectStops(page: Page, titles: string[]) {
  await expect(getHandles(page)).toHaveCount(titles.length);
  for (const [index, title] of titles.entries()) {
    await expect(getHandles(page).nth(index)).toHaveAccessibleName(
      new RegExp(`${title}$`),
    );
  }
}

test('acceptance 11: sharing "2 days in a city" copies two days of stops with durations', async ({
  createUser,
  openApp,
}) => {
  await createPlaces(await createUser('giulia'));
  const page = await openApp(await createUser('sam'));

  await askAssistant(page, '2 days in a city');
  await getButton(page, 'Share').click();

  const text = (await getOutput(page, 'clipboard')) ?? '';
  const days = text.split(/^Day \d \(.+\)$/m).slice(1);
  expect(
    days.map(day => day.match(/^\d\. .+ min\)$|^\d\. .+ h\)$/gm)?.length),
  ).toEqual([3, 3]);
  expect(await getOutput(page, 'share')).toBe(text);
});

test('the map shows only the selected day', async ({ createUser, openApp }) => {
  await createPlaces(await createUser('giulia'));
  const page = await openApp(await createUser('sam'));
  await askAssistant(page, '2 days in a city');
  await expect(
    page.getByRole('heading', { name: '2 days in Florence' }),
  ).toBeVisible();
  await expect(getButton(page, 'Marble fountain')).toBeInViewport();

  await page.getByRole('radio', { name: 'Day 2' }).click();

  await expect(getButton(page, 'Hill terrace')).toBeInViewport();
  await expect(getButton(page, 'Marble fountain')).toHaveCount(0);
  await expect(page.locator('[data-route]')).toHaveCount(1);
});

test('closing a place returns the plan’s map to where it was', async ({
  createUser,
  openApp,
}) => {
  await createPlaces(await createUser('giulia'), 3);
  const page = await openApp(await createUser('sam'));
  await askAssistant(page, 'plan my day');
  await expect(getButton(page, 'Share')).toBeVisible();
  const marker = getButton(page, 'Marble fountain');
  const fittedBox = await marker.boundingBox();
  const fittedCamera = (await getDevice(page)).mapCamera;
  await waitUntilTappable(page);
  await page.mouse.move(200, 130);
  await page.mouse.down();
  await page.mouse.move(170, 160, { steps: 5 });
  await page.mouse.up();
  await expect
    .poll(async () => (await getDevice(page)).mapCamera)
    .not.toEqual(fittedCamera);
  const pannedBox = await marker.boundingBox();

  await getButton(page, /^Ben’s espresso, Next/).click();
  await getButton(page, 'Close').last().click();

  await expect(getButton(page, 'Share')).toBeVisible();
  expect(pannedBox).not.toEqual(fittedBox);
  expect(await marker.boundingBox()).toEqual(pannedBox);
});

test('stops are dragged, replaced and removed, and the plan is kept', async ({
  createUser,
  openApp,
}) => {
  const giulia = await createUser('giulia');
  await createPlaces(giulia, 3);
  const page = await openApp(await createUser('sam'));
  await askAssistant(page, 'plan my day');
  await expectStops(page, [
    'Ben’s espresso',
    'Marble fountain',
    'River bridge',
  ]);
  await giulia.createPlace({ title: 'Copper kettle', category: 'cafe' });

  await getHandle(page, 'Ben’s espresso').hover();
  const box = (await getHandle(page, 'Ben’s espresso').boundingBox())!;
  await page.mouse.down();
  // The row is lifted once the long press is recognized.
  await expect(
    page
      .getByText(/on foot/)
      .first()
      .locator('..'),
  ).toHaveCSS('opacity', '0');
  await page.mouse.move(box.x + 22, box.y + 122, { steps: 25 });
  await page.mouse.up();
  await expectStops(page, [
    'Marble fountain',
    'Ben’s espresso',
    'River bridge',
  ]);

  await getHandle(page, 'Ben’s espresso').click();
  await getButton(page, 'Replace with another place').click();
  await getButton(page, /^Copper kettle, Cafe · .* from this stop/).click();
  await getHandle(page, 'Marble fountain').click();
  await getButton(page, 'Remove from plan').click();
  await getButton(page, 'Remove stop').click();
  await expect(page.getByText('1 h 30 min at stops')).toBeVisible();

  await page.goto('/search');
  await getButton(
    page,
    /^A day in Florence, 2 stops · Edited.*Copper kettle/s,
  ).click();
  await expectStops(page, ['Copper kettle', 'River bridge']);
});

test('a plan is readable after an offline restart', async ({
  createUser,
  openApp,
}) => {
  await createPlaces(await createUser('giulia'), 2);
  const page = await openApp(await createUser('sam'));
  await askAssistant(page, 'plan my day');
  await expect(getHandles(page)).toHaveCount(2);
  await waitUntilStored(page, 'totalMin');

  await setOnline(page, false);
  await page.reload();

  await expect(getHandles(page)).toHaveCount(2);
});

test('a deleted plan leaves the list', async ({ createUser, openApp }) => {
  await createPlaces(await createUser('giulia'), 1);
  const page = await openApp(await createUser('sam'));
  await askAssistant(page, 'plan my day');

  await chooseMenuItem(page, 'Delete plan');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Plan deleted')).toBeDisabled();
  await getButton(page, 'Clear text').click();

  await expect(page.getByText('No plans yet')).toBeVisible();
  await expect(getButton(page, 'plan my day')).toBeVisible();
});

test('accents and apostrophes do not defeat search', async ({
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

test('an answer quotes the note, and says when the thing is absent', async ({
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
