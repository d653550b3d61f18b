import type { Page } from '@playwright/test';

import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import {
  getButton,
  getDevice,
  setDevice,
  setOnline,
  waitUntilStored,
} from '../support/device';
import { expect, test } from '../support/fixtures';
import { stallRequests } from '../support/screenshots';

const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

async function countSaves(user: ApiUser): Promise<number> {
  return (await user.send('GET', '/me/map?section=saved')).items.length;
}

/** Saves `count` places of `owner`, and leaves one named "Unsaved place" for Discover. */
async function createSaves(owner: ApiUser, user: ApiUser, count: number) {
  for (let index = 0; index < count; index++) {
    const { id } = await owner.createPlace({
      title: `Place ${index}`,
      ...offsetPosition(FLORENCE, { northM: 300 * (index + 1) }),
    });
    await user.send('PUT', `/places/${id}/save`);
  }
  await owner.createPlace({ title: 'Unsaved place' });
}

test.describe('at the save limit', () => {
  let sam: ApiUser;
  let page: Page;

  test.beforeEach(async ({ createUser, openApp }) => {
    sam = await createUser('sam');
    await createSaves(await createUser('giulia'), sam, 10);
    page = await openApp(sam, { path: '/discover' });
    await getButton(page, 'Add to my map').click();
  });

  test('acceptance 4: an 11th save opens the Paywall and saves nothing', async () => {
    await expect(
      page.getByText('You’ve used your 10 free saves.'),
    ).toBeVisible();
    expect(await countSaves(sam)).toBe(10);

    await getButton(page, 'Close').click();

    await expect(getButton(page, 'Add to my map')).toBeVisible();
  });

  test('a purchase completes the 11th save', async () => {
    await getButton(page, 'Unlock for €4.99').click();

    await expect(
      page.getByText('Unlocked, and added to your map'),
    ).toBeVisible();
    await expect(getButton(page, 'On your map')).toBeVisible();
    await expect.poll(() => countSaves(sam)).toBe(11);
  });

  test('a pending purchase completes the save once it is paid, after the Paywall has closed', async () => {
    await setDevice(page, { purchaseOutcome: 'pending' });
    await getButton(page, 'Unlock for €4.99').click();
    await expect(page.getByText(/waiting for approval/)).toBeVisible();
    await getButton(page, 'Close').click();

    await setDevice(page, { purchaseOutcome: 'success' });

    await expect(
      page.getByText('Unlocked, and added to your map'),
    ).toBeVisible();
    await expect.poll(() => countSaves(sam)).toBe(11);
  });

  test('removing a save from the Paywall makes room', async () => {
    await getButton(page, 'Manage my saves').click();
    await getButton(page, 'Remove Place 0 from your map').click();
    await expect(page.getByText('9 of 10')).toBeVisible();
    await getButton(page, 'Discover').click();

    await getButton(page, 'Add to my map').click();

    await expect(page.getByText('Added to your map')).toBeVisible();
    expect(await countSaves(sam)).toBe(10);
  });
});

test('a purchase cannot be restored into a second account', async ({
  createUser,
  openApp,
}) => {
  const buyerPage = await openApp(await createUser('sam'), {
    path: '/settings',
  });
  await getButton(buyerPage, /^Unlock unlimited saves/).click();
  await getButton(buyerPage, 'Unlock for €4.99').click();
  await expect(buyerPage.getByText(/Unlocked on this account/)).toBeVisible();
  const page = await openApp(await createUser('marco'), {
    path: '/settings',
    device: { purchase: (await getDevice(buyerPage)).purchase },
  });

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByText(/belongs to another/)).toBeVisible();
});

test('the first save leads to My Map', async ({ createUser, openApp }) => {
  await (await createUser('giulia')).createPlace({ title: 'Rose garden' });
  const page = await openApp(await createUser('sam'), { path: '/discover' });

  await getButton(page, 'Add to my map').click();

  await expect(page.getByText('1 of 10')).toBeVisible();
  await expect(getButton(page, 'Rose garden, new')).toBeInViewport();
});

test('a later save stays in Discover and can be undone', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createSaves(await createUser('giulia'), sam, 1);
  const page = await openApp(sam, { path: '/discover' });
  await getButton(page, 'Add to my map').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Add to my map')).toBeVisible();
  await expect.poll(() => countSaves(sam)).toBe(1);
});

test('a save shows on a place whose detail is still loading', async ({
  createUser,
  openApp,
}) => {
  await (await createUser('giulia')).createPlace({ title: 'Rose garden' });
  const page = await openApp(await createUser('sam'), {
    path: '/discover',
    beforeLoad: stallRequests(/\/places\//),
  });
  await getButton(page, /^Rose garden, Florence/).click();

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Saved')).toBeVisible();
});

test('My Map is readable after an offline restart', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createSaves(await createUser('giulia'), sam, 1);
  await sam.createPlace({ title: 'My bench', visibility: 'private' });
  const page = await openApp(sam);
  await getTab(page, 'My Map').click();
  // A title would also match Explore's stored markers.
  await waitUntilStored(page, '"section":"saved"');
  await waitUntilStored(page, '"section":"private"');

  await setOnline(page, false);
  await page.reload();
  await getTab(page, 'My Map').click();

  await expect(getButton(page, /^Place 0, Viewpoint/)).toBeVisible();
  await getTab(page, 'Private').click();
  await expect(getButton(page, /^My bench, Viewpoint/)).toBeVisible();
});

test('Plan a day on the Saved tab plans with saved places only', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createSaves(await createUser('giulia'), sam, 2);
  const page = await openApp(sam);
  await getTab(page, 'My Map').click();
  const searchResponse = page.waitForResponse('**/api/assistant/search');

  await getButton(page, 'Plan a day in Florence').click();

  const { interpretation } = await (await searchResponse).json();
  expect(interpretation).toMatchObject({ dayCount: 1, scope: 'saved' });
});

test('a long Discover feed mounts only the cards near the screen', async ({
  createUser,
  openApp,
}) => {
  const place = await (await createUser('giulia')).createPlace();
  const items = Array.from({ length: 200 }, (_, index) => ({
    ...place,
    id: `place-${index}`,
    title: `Place ${index}`,
  }));
  const page = await openApp(await createUser('sam'), {
    path: '/discover',
    beforeLoad: newPage =>
      newPage.route('**/api/discover?*', route =>
        route.fulfill({ json: { items, nextCursor: null } }),
      ),
  });
  await getButton(page, /^Place 0,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    expect(await page.getByText('Place 199').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  await expect
    .poll(() => getButton(page, 'Add to my map').count())
    .toBeLessThan(12);
});
