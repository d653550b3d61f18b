import type { Page } from '@playwright/test';

import {
  chooseMenuItem,
  confirmAction,
  submitPlaceForm,
} from '../support/actions';
import { FLORENCE, offsetPosition } from '../support/api';
import {
  getButton,
  setDevice,
  setOnline,
  waitUntilStored,
} from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  createPrivatePlace,
  getFilterField,
  getMarker,
  getRow,
  listPrivatePlaces,
  openMyMap,
  selectTab,
} from '../support/myMap';
import { loseResponse } from '../support/network';

const getNorth = (northM: number) => offsetPosition(FLORENCE, { northM });

async function saveEditor(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(title);
  await getButton(page, 'Save pin').click();
}

async function restartOffline(page: Page, storedText: string) {
  await waitUntilStored(page, storedText);
  await setOnline(page, false);
  await page.goto('/');
}

test('a long press adds one private place, although a response is lost', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const page = await openApp(sam);
  await loseResponse(page, 'POST', '**/api/places');

  await page
    .locator('canvas')
    .click({ position: { x: 100, y: 300 }, delay: 1_200 });
  await page.getByLabel(/^Add a note/).fill('Room 12 #trip');
  await saveEditor(page, 'My hotel');

  await expect(getButton(page, /^My hotel, Other.*#trip/)).toBeVisible();
  await expect(getMarker(page, 'My hotel')).toBeInViewport();
  const places = await listPrivatePlaces(sam);
  expect(places).toMatchObject([
    { photoKey: null, privateNote: 'Room 12 #trip' },
  ]);
  expect(places[0]!.lng).toBeLessThan(FLORENCE.lng);
});

test('a private place that is moved and edited while it waits is stored as edited', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createPrivatePlace(sam, { title: 'Old pin', ...getNorth(300) });
  const page = await openApp(sam);
  await restartOffline(page, 'Old pin');
  await openMyMap(page, 'Private');

  await getFilterField(page).fill(
    'https://www.google.com/maps/search/41.8902,12.4922',
  );
  await getButton(page, /^Pin this spot/).click();
  await saveEditor(page, 'Hotel');
  await getRow(page, 'Hotel').click();
  await chooseMenuItem(page, 'Edit or move');
  await getButton(page, 'Find the spot').click();
  await page.getByLabel(/^Town, map link/).fill('45.4340, 12.3388');
  await getButton(page, /^Go to this spot/).click();
  await page.getByLabel(/^Add a note/).fill('Room 12');
  await saveEditor(page, 'Hostel');
  await expect(
    getButton(page, 'Edit your private note: Room 12'),
  ).toBeVisible();
  await page.goto('/');
  await openMyMap(page, 'Private');
  await expect(getButton(page, 'Hostel, Waiting for signal')).toBeVisible();
  await setOnline(page, true);

  await expect
    .poll(() => listPrivatePlaces(sam))
    .toMatchObject([
      { title: 'Hostel', cityName: 'Venice', privateNote: 'Room 12' },
      { title: 'Old pin' },
    ]);
  await expect(getButton(page, 'Venice, 1 place')).toBeVisible();
});

test('a stored and a waiting private place can both be deleted offline', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createPrivatePlace(sam, { title: 'Old pin', ...getNorth(300) });
  const page = await openApp(sam);
  await restartOffline(page, 'Old pin');
  await openMyMap(page, 'Private');
  await getButton(page, 'Add a private pin').click();
  await saveEditor(page, 'Mistake');

  for (const title of ['Mistake', 'Old pin']) {
    await getRow(page, title).click();
    await chooseMenuItem(page, 'Delete place');
    await confirmAction(page, 'Delete');
    await expect(getRow(page, title)).toBeHidden();
  }
  await setOnline(page, true);

  await expect.poll(() => listPrivatePlaces(sam)).toEqual([]);
});

test('a new public place replaces a private one, and its note stays private', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createPrivatePlace(sam, {
    title: 'Corner bar',
    category: 'cafe',
    privateNote: 'Ask for Anna',
    ...getNorth(100),
  });
  const page = await openApp(sam);
  await waitUntilStored(page, 'Corner bar');
  await expect(getButton(page, 'Drop it for real')).toBeHidden();

  await setDevice(page, getNorth(60));
  await getButton(page, 'Drop it for real').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByLabel('Name this place')).toHaveValue('Corner bar');
  await submitPlaceForm(page);

  await expect.poll(() => listPrivatePlaces(sam)).toEqual([]);
  const [{ place }] = (await sam.send('GET', '/me/visits')).items;
  expect(place).toMatchObject({
    category: 'cafe',
    visibility: 'public',
    privateNote: 'Ask for Anna',
  });
  const marco = await createUser('marco');
  const responses = [
    await marco.send('GET', `/places/${place.id}`),
    await marco.send('GET', `/places/${place.id}/notes`),
  ];
  expect(JSON.stringify(responses)).not.toContain('Anna');
});

test('a note on an unsaved place is written and found offline', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const place = await (await createUser('giulia')).createPlace();
  await createPrivatePlace(sam, { title: 'My hotel', ...getNorth(600) });
  const page = await openApp(sam, { path: `/places/${place.id}` });
  await getButton(page, 'Add a private note').click();
  await waitUntilStored(page, 'My hotel');
  await waitUntilStored(page, '"section":"noted"');
  await setOnline(page, false);
  await page.getByLabel(/^Your note on/).fill('Best at dusk #date');
  await getButton(page, 'Save note').click();
  await restartOffline(page, 'Best at dusk');
  await openMyMap(page, 'Private');
  await expect(getMarker(page, 'My hotel')).toBeVisible();

  await getFilterField(page).fill('DUSK');

  await expect(
    getButton(page, /^River bridge, Viewpoint.*#date/),
  ).toBeVisible();
  await expect(getMarker(page, 'River bridge')).toBeVisible();
  await expect(page.getByLabel(/^My hotel/)).toHaveCount(0);
  await setOnline(page, true);
  await expect
    .poll(() => sam.send('GET', `/places/${place.id}`))
    .toMatchObject({ privateNote: 'Best at dusk #date' });
});

test('private places become the stops of a plan, which the Plans tab finds by a stop', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createPrivatePlace(sam, {
    title: 'Corner bar',
    category: 'cafe',
    ...getNorth(200),
  });
  await createPrivatePlace(sam, {
    title: 'Rose garden',
    category: 'nature',
    ...getNorth(700),
  });
  await (await createUser('giulia')).createPlace();
  const page = await openApp(sam);
  await openMyMap(page, 'Private');

  await getButton(page, 'Plan a day in Florence').click();
  await waitUntilStored(page, 'stopTitles');
  await restartOffline(page, 'totalMin');
  await openMyMap(page, 'Plans');
  await expect(getMarker(page, 'Corner bar')).toBeVisible();
  await expect(getMarker(page, 'River bridge')).toBeHidden();
  await getFilterField(page).fill('rose');

  await expect(getMarker(page, 'Corner bar')).toBeHidden();
  await expect(getButton(page, /2 stops/)).toBeVisible();
  await selectTab(page, 'Saved');
  await expect(page.getByText('Nothing matches here')).toBeVisible();
});

test('the visit history follows a deletion, and is readable offline', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const giulia = await createUser('giulia');
  const place = await giulia.createPlace();
  await sam.createCheckin(place);
  const page = await openApp(sam);
  await openMyMap(page, 'Been There');
  await expect(getButton(page, 'River bridge, Checked in')).toBeVisible();

  await sam.createPlace({ title: 'Scooter lane', ...getNorth(300) });
  await expect(getButton(page, 'Scooter lane, Dropped')).toBeVisible();
  await giulia.send('DELETE', `/places/${place.id}`);
  await restartOffline(page, '"place":null');
  await openMyMap(page, 'Been There');

  await expect(page.getByText('Today · 2 places')).toBeVisible();
  await setOnline(page, true);
  await getButton(page, /^A place that is no longer here/).click();
  await getButton(page, 'Photo options').click();
  await getButton(page, 'Remove photo').click();
  await confirmAction(page, 'Delete');
  await expect(
    getButton(page, /^A place that is no longer here/),
  ).toBeDisabled();
});

test('a restart does not download an unchanged section', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createPrivatePlace(sam, { title: 'Old pin' });
  const page = await openApp(sam);
  await waitUntilStored(page, '"section":"private"');
  await restartOffline(page, 'Old pin');
  const response = page.waitForResponse('**/offline/places?section=private');

  await setOnline(page, true);

  expect((await response).status()).toBe(304);
  await openMyMap(page, 'Private');
  await expect(getRow(page, 'Old pin')).toBeVisible();
});
