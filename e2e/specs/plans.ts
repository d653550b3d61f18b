import type { Page } from '@playwright/test';

import { chooseMenuItem, waitUntilTappable } from '../support/actions';
import {
  getButton,
  getDevice,
  getOutput,
  setOnline,
  waitUntilStored,
} from '../support/device';
import { expect, test, type Fixtures } from '../support/fixtures';
import { askAssistant, createPlaces } from '../support/search';

const getHandles = (page: Page) => getButton(page, /^Options for/);
const getHandle = (page: Page, title: string) =>
  getButton(page, `Options for ${title}`);

async function expectStops(page: Page, titles: string[]) {
  await expect(getHandles(page)).toHaveCount(titles.length);
  for (const [index, title] of titles.entries()) {
    await expect(getHandles(page).nth(index)).toHaveAccessibleName(
      new RegExp(`${title}$`),
    );
  }
}

async function openPlan({
  createUser,
  openApp,
}: Pick<Fixtures, 'createUser' | 'openApp'>) {
  await createPlaces(await createUser('giulia'), 3);
  const page = await openApp(await createUser('sam'));
  await askAssistant(page, 'plan my day');
  await expectStops(page, [
    'Ben’s espresso',
    'Marble fountain',
    'River bridge',
  ]);
  return page;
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

test('a dragged stop changes the order', async ({ createUser, openApp }) => {
  const page = await openPlan({ createUser, openApp });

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
});

test('a stop is replaced by a nearby place', async ({
  createUser,
  openApp,
}) => {
  const page = await openPlan({ createUser, openApp });
  await (
    await createUser('giulia')
  ).createPlace({ title: 'Copper kettle', category: 'cafe' });

  await getHandle(page, 'Ben’s espresso').click();
  await getButton(page, 'Replace with another place').click();
  await getButton(page, /^Copper kettle, Cafe · .* from this stop/).click();

  await expectStops(page, ['Copper kettle', 'Marble fountain', 'River bridge']);
});

test('a removed stop leaves the stored plan, which is listed as edited', async ({
  createUser,
  openApp,
}) => {
  const page = await openPlan({ createUser, openApp });

  await getHandle(page, 'Marble fountain').click();
  await getButton(page, 'Remove from plan').click();
  await getButton(page, 'Remove stop').click();
  await expect(page.getByText('1 h 30 min at stops')).toBeVisible();

  await page.goto('/search');
  await getButton(
    page,
    /^A day in Florence, 2 stops · Edited.*Ben’s espresso/s,
  ).click();
  await expectStops(page, ['Ben’s espresso', 'River bridge']);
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
