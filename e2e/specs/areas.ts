import type { Page } from '@playwright/test';

import {
  fillPlaceForm,
  submitPlaceForm,
  waitUntilTappable,
} from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import { getButton, getDevice, setDevice } from '../support/device';
import { expect, test } from '../support/fixtures';

const TAKEOVER_HINT = 'This drop makes the area yours';

function enterAreaMode(page: Page) {
  return page.getByRole('switch', { name: 'Area mode' }).click();
}

function getLitArea(page: Page, owner: ApiUser) {
  return page.locator(
    `[data-polygon][stroke="${owner.account.color}"][fill="#FFFFFF00"]`,
  );
}

async function openPlaceForm(page: Page, title: string) {
  await getButton(page, 'Drop a place').click();
  await fillPlaceForm(page, title);
}

async function setColor(user: ApiUser, color: string) {
  Object.assign(user.account, await user.send('PATCH', '/me', { color }));
}

test('acceptance 5: three new places take an area from a score of 20', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await setColor(alice, '#C2418A');
  await setColor(bob, '#0B7A7C');
  await alice.createPlace();
  await alice.createPlace();
  const alicePage = await openApp(alice);
  await enterAreaMode(alicePage);
  await expect(getLitArea(alicePage, alice)).toBeAttached();
  const bobPage = await openApp(bob);

  for (const title of ['First', 'Second']) {
    await openPlaceForm(bobPage, title);
    await expect(bobPage.getByText(TAKEOVER_HINT)).toBeHidden();
    const response = bobPage.waitForResponse('**/api/places');
    await submitPlaceForm(bobPage);
    await response;
  }
  await expect(alicePage.getByText('You are in your own area')).toBeVisible();
  await openPlaceForm(bobPage, 'Third');
  await expect(bobPage.getByText(TAKEOVER_HINT)).toBeVisible();
  await getButton(bobPage, /^Drop it/).click();

  await expect(bobPage.getByText('The area is yours!')).toBeVisible();
  await expect(alicePage.getByText('You are in @bob’s area')).toBeVisible();
  await expect(getLitArea(alicePage, bob)).toBeAttached();
  const inbox = await alice.send('GET', '/notifications');
  expect(inbox.items).toMatchObject([{ type: 'area_taken' }]);
});

test('an empty area opens from a tap on the map', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('sam'));
  await enterAreaMode(page);
  await expect(page.getByText('1 place to take it')).toBeVisible();

  await page.mouse.click(60, 200);

  await expect(
    page.getByRole('heading', { name: 'Area in Florence' }),
  ).toBeVisible();
  await expect(page.getByText('No places here yet')).toBeVisible();
});

test('the highlighted area follows the user across an edge', async ({
  createUser,
  openApp,
}) => {
  const position = offsetPosition(FLORENCE, { northM: 1_200 });
  await (await createUser('giulia')).createPlace(position);
  const page = await openApp(await createUser('sam'));
  await enterAreaMode(page);
  await expect(page.getByText('Nobody owns this area yet')).toBeVisible();

  await setDevice(page, position);

  await getButton(page, /^You are in @giulia’s area/).click();
  await expect(getButton(page, 'Rank 1, @giulia, 10 points')).toBeVisible();
  await expect(getButton(page, 'River bridge')).toBeVisible();
});

test('a rival’s new place puts an area at risk for its owner and within reach for the rival', async ({
  createUser,
  openApp,
}) => {
  const [alice, bob] = [await createUser('alice'), await createUser('bob')];
  await alice.createPlace();
  await bob.createPlace({ title: 'Corner cafe' });
  const [alicePage, bobPage] = [await openApp(alice), await openApp(bob)];
  await enterAreaMode(alicePage);
  await enterAreaMode(bobPage);
  await expect(getButton(alicePage, 'Your area here is at risk')).toBeVisible();
  await expect(getButton(alicePage, '1 at risk')).toBeVisible();

  await getButton(bobPage, '1 within reach').click();
  await getButton(bobPage, /^Around Corner cafe/).click();
  await expect(getButton(bobPage, 'Drop a place and take it')).toBeVisible();
  await bob.createPlace();

  await expect(getButton(alicePage, '0 yours')).toBeVisible();
});

test('top explorers lead to a profile, its badges and its areas', async ({
  createUser,
  openApp,
}) => {
  const giulia = await createUser('giulia');
  await giulia.createPlace();
  await giulia.createPlace({ lat: 41.9, lng: 12.5 });
  const page = await openApp(await createUser('sam'));

  await getButton(
    page,
    'Top explorers in Florence this week, @giulia leads with 1 place',
  ).click();
  await page.getByRole('checkbox', { name: 'World' }).click();
  await getButton(page, 'Rank 1, @giulia, 2 places').click();
  await getButton(page, 'Areas · Level 2, #1 worldwide').click();
  await getButton(page, 'Rank 1, @giulia, 2 areas').click();
  await getButton(page, '2 areas owned').click();

  await expect(getButton(page, '@giulia’s area')).toHaveCount(2);
  await getButton(page, 'Next area').click();
  await expect
    .poll(async () => (await getDevice(page)).mapCamera?.lat)
    .toBeCloseTo(41.9, 1);
});

test('zoomed far out, owners stay visible and a tap zooms in', async ({
  createUser,
  openApp,
}) => {
  await (await createUser('giulia')).createPlace({ lat: 41.9, lng: 12.5 });
  const sam = await createUser('sam');
  await sam.createPlace();
  await sam.createPlace({ lat: 40.85, lng: 14.27 });
  const page = await openApp(sam, { path: `/users/${sam.id}` });
  const getZoom = async () => (await getDevice(page)).mapCamera!.zoom;
  await getButton(page, '2 areas owned').click();
  await getButton(page, 'Show everyone’s areas').click();
  await expect(getButton(page, '@giulia’s area')).toBeVisible();
  const zoom = await getZoom();

  await waitUntilTappable(page);
  await page.mouse.click(300, 200);

  await expect.poll(getZoom).toBeGreaterThan(zoom + 2);
});
