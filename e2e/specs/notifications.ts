import type { Page } from '@playwright/test';

import { FLORENCE, offsetPosition } from '../support/api';
import { getButton, getDevice, getOutput, setDevice } from '../support/device';
import { expect, test } from '../support/fixtures';

const DEVICE = {
  permissions: {
    location: 'granted',
    camera: 'granted',
    contacts: 'granted',
    notifications: 'granted',
  },
} as const;
const PLACE_POSITION = offsetPosition(FLORENCE, { northM: 3_000 });

// A Wednesday and the morning after it, in Florence.
const NOON = '2027-01-13T12:00:00+01:00';
const NIGHT = '2027-01-13T23:30:00+01:00';
const BEFORE_MORNING = '2027-01-14T07:50:00+01:00';
const MORNING = '2027-01-14T08:00:00+01:00';

function waitForPositionReport(page: Page) {
  return page.waitForResponse(
    response =>
      response.url().endsWith('/me/device') &&
      response.request().postDataJSON().position !== null,
  );
}

/** Returns the title of the notification that the wake-up shows, if any. */
async function wakeApp(page: Page) {
  const { wakeUpCount } = await getDevice(page);
  await setDevice(page, { outputs: [], wakeUpCount: wakeUpCount + 1 });
  await expect.poll(() => getOutput(page, 'wakeUp')).toBe('finished');
  return getOutput(page, 'notification');
}

async function expectPlaceOnMap(page: Page) {
  await expect(
    page.getByRole('heading', { name: 'River bridge' }),
  ).toBeVisible();
  // The sheet covers part of the map, so the camera's center is near the place, not on it.
  await expect
    .poll(async () => (await getDevice(page)).mapCamera?.lat)
    .toBeCloseTo(PLACE_POSITION.lat, 2);
}

test('acceptance 9: a trending event at 23:30 is delivered after 08:00', async ({
  createUser,
  openApp,
  setServerTime,
  runJobs,
}) => {
  await setServerTime(NIGHT);
  const sam = await createUser('sam');
  const page = await openApp(sam, { device: DEVICE });
  await Promise.all([waitForPositionReport(page), page.reload()]);
  const place = await (await createUser('giulia')).createPlace(PLACE_POSITION);
  for (const username of ['marco', 'noor', 'yuki']) {
    await (await createUser(username)).send('PUT', `/places/${place.id}/love`);
  }

  await runJobs();
  await setServerTime(BEFORE_MORNING);
  await page.reload();
  await expect(getButton(page, 'Notifications, new')).toBeVisible();
  await runJobs();
  const { items } = await sam.send('GET', '/notifications');
  const claim = await sam.send(
    'POST',
    `/notifications/${items[0].id}/claim`,
    {},
  );
  expect(claim.push).toBeNull();
  expect(await getOutput(page, 'notification')).toBeUndefined();

  await setServerTime(MORNING);
  await getButton(page, /^Trending near you\s+River bridge/).click();
  await expectPlaceOnMap(page);
});

test('a push waits for the app to open, shows once, and opens its place from a cold start', async ({
  createUser,
  openApp,
  setServerTime,
  runJobs,
}) => {
  await setServerTime(NOON);
  const sam = await createUser('sam');
  await sam.send('PATCH', '/me/device', {
    timeZone: 'Europe/Rome',
    pushToken: 'previous-token',
  });
  const place = await sam.createPlace(PLACE_POSITION);
  for (const username of ['marco', 'noor']) {
    await (await createUser(username)).send('PUT', `/places/${place.id}/save`);
  }
  await runJobs();

  const page = await openApp(sam, { device: DEVICE });
  await expect.poll(() => getOutput(page, 'notification')).toBeDefined();
  await page.goto('/?fromNotification');

  await expectPlaceOnMap(page);
  expect((await getDevice(page)).outputs).toEqual([
    { kind: 'notification', value: '2 people saved your place' },
  ]);
});

test('the inbox clears the unread dot and opens the place that took an area', async ({
  createUser,
  openApp,
}) => {
  const [sam, giulia] = [await createUser('sam'), await createUser('giulia')];
  for (const user of [sam, giulia, giulia]) {
    await user.createPlace(PLACE_POSITION);
  }
  const page = await openApp(sam);

  await getButton(page, 'Notifications, new').click();
  await expect(page.getByRole('heading', { name: 'New' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications').click();
  await expect(page.getByRole('heading', { name: 'New' })).toBeHidden();
  await getButton(page, /^@giulia took your area/).click();

  await expectPlaceOnMap(page);
});

test('a type that is turned off in Settings stays out of the inbox', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const place = await sam.createPlace();
  const page = await openApp(sam, { path: '/settings' });

  await Promise.all([
    page.waitForResponse('**/saved_your_place'),
    page.getByRole('switch', { name: 'Saves of your places' }).click(),
  ]);
  await (await createUser('marco')).send('PUT', `/places/${place.id}/save`);
  await page.goto('/notifications');

  await expect(page.getByText('Nothing new yet')).toBeVisible();
});

test('a wake-up of the closed app holds a push at night, then shows it once', async ({
  createUser,
  openApp,
  setServerTime,
  runJobs,
}) => {
  await setServerTime(NIGHT);
  const sam = await createUser('sam');
  const place = await sam.createPlace(PLACE_POSITION);
  const page = await openApp(sam, { device: DEVICE });
  await Promise.all([waitForPositionReport(page), page.reload()]);
  await setDevice(page, { isAppClosed: true });
  await page.reload();
  await (await createUser('giulia')).send('PUT', `/places/${place.id}/save`);
  await runJobs();

  expect(await wakeApp(page)).toBeUndefined();
  await setServerTime(MORNING);
  expect(await wakeApp(page)).toMatch(/saved your place/);
  expect(await wakeApp(page)).toBeUndefined();

  await getButton(page, /saved your place\s+River bridge/).click();
  await expectPlaceOnMap(page);
});
