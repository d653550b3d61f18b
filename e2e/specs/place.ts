import type { Page } from '@playwright/test';

import type { PlaceDetail } from '../../src/api/generated';
import { waitUntilTappable } from '../support/actions';
import { FLORENCE, offsetPosition, type ApiUser } from '../support/api';
import {
  getButton,
  getOutput,
  setDevice,
  waitUntilStored,
} from '../support/device';
import { expect, test as base } from '../support/fixtures';

const test = base.extend<{ owner: ApiUser; sam: ApiUser; place: PlaceDetail }>({
  owner: async ({ createUser }, provide) => provide(await createUser('giulia')),
  sam: async ({ createUser }, provide) => provide(await createUser('sam')),
  place: async ({ owner }, provide) =>
    provide(await owner.createPlace({ note: 'Take the left wall' })),
});

const getPath = (place: PlaceDetail) => `/places/${place.id}`;

async function addSong(page: Page, title: string) {
  await getButton(page, 'Add yours').click();
  await page.getByRole('textbox', { name: 'Song title' }).fill(title);
  await page.getByRole('textbox', { name: 'Artist' }).fill('River Trio');
  await getButton(page, 'Add song').click();
  await expect(getButton(page, `Listen to ${title}`)).toBeVisible();
}

test('acceptance 3: check-in needs 200 m, and leads to Been There', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, {
    path: getPath(place),
    device: offsetPosition(FLORENCE, { northM: 350 }),
  });
  await expect(getButton(page, 'Check in, Get within 200 m')).toBeDisabled();

  await setDevice(page, offsetPosition(FLORENCE, { northM: 150 }));
  await getButton(page, 'Check in').click();
  await getButton(page, 'Check in now').click();
  await expect(getButton(page, 'Checked in, Add a photo')).toBeVisible();

  await getButton(page, 'Close').last().click();
  await page.getByRole('tab', { name: 'My Map' }).click();
  await page.getByRole('tab', { name: /^Been There/ }).click();
  await expect(getButton(page, 'River bridge, Checked in')).toBeVisible();
});

test('acceptance 7: a fourth song is refused until one is removed', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, { path: getPath(place) });
  for (const title of ['One', 'Two', 'Three']) {
    await addSong(page, title);
  }

  await getButton(page, 'Add yours').click();
  await expect(page.getByText('You’ve added your 3 songs here.')).toBeVisible();

  await getButton(page, 'Options for Two').click();
  await getButton(page, 'Remove song').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Listen to Two')).toBeHidden();
  await addSong(page, 'Four');
});

test('a friend sees a shared check-in and its photo', async ({
  owner,
  sam,
  place,
  openApp,
}) => {
  await sam.send('PUT', `/users/${owner.id}/follow`);
  await owner.send('PUT', `/users/${sam.id}/follow`);
  const page = await openApp(sam, { path: getPath(place), device: FLORENCE });

  await getButton(page, 'Check in').click();
  await page.getByRole('switch', { name: 'Show friends I’m here' }).click();
  await getButton(page, /^Add a photo/).click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Check in now').click();
  await expect(getButton(page, 'Checked in')).toBeVisible();

  const friendPage = await openApp(owner, { path: getPath(place) });
  await expect(getButton(friendPage, /is here now$/)).toBeVisible();
  await expect(getButton(friendPage, /^Photo by @sam/)).toBeVisible();
});

test('the here-now switch remembers its choice after a restart', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, { path: getPath(place), device: FLORENCE });
  await getButton(page, 'Check in').click();
  await page.getByRole('switch').click();

  await page.goto(getPath(place));
  await getButton(page, 'Check in').click();

  await expect(page.getByRole('switch')).toBeChecked();
});

test('a check-in that fails after its sheet was closed is reported', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, { path: getPath(place), device: FLORENCE });
  await page.route('**/checkins', route => route.abort());
  await getButton(page, 'Check in').click();

  await getButton(page, 'Check in now').click();

  await expect(
    page.getByText('Not sent: Check-in at River bridge'),
  ).toBeVisible();
});

test('a gallery check-in refuses a distant photo and accepts a near one', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, { path: getPath(place) });
  async function choosePhoto(label: string, northM: number) {
    const { file } = await sam.createJpeg(offsetPosition(FLORENCE, { northM }));
    const chooser = page.waitForEvent('filechooser');
    await getButton(page, label).click();
    await (await chooser).setFiles(file);
  }

  await getButton(page, 'Seal').click();
  await choosePhoto('Choose a photo', 250);
  await expect(page.getByText('taken more than 200 m from')).toBeVisible();
  await choosePhoto('Choose another photo', 100);

  await expect(getButton(page, 'Sealed')).toBeVisible();
  await expect(getButton(page, 'Been there')).toBeVisible();
});

test('a love, a reaction and a note survive a restart', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, { path: getPath(place) });

  await page.getByRole('checkbox', { name: 'Love, 0' }).click();
  await getButton(page, 'React').click();
  await page.getByRole('checkbox', { name: 'Helpful, 0' }).click();
  await getButton(page, 'Leave a note').click();
  await page
    .getByRole('textbox', { name: 'Your note' })
    .fill('<b>Quiet</b> at noon');
  await getButton(page, 'Post note').click();
  await expect(getButton(page, 'Options for the note by @sam')).toBeVisible();
  await page.goto(getPath(place));

  await expect(page.getByRole('checkbox', { name: 'Love, 1' })).toBeChecked();
  await expect(
    page.getByRole('checkbox', { name: 'Helpful, 1' }),
  ).toBeChecked();
  await expect(page.getByText('<b>Quiet</b> at noon')).toBeVisible();
});

test('the viewer pages by swipe and closes on a downward drag', async ({
  owner,
  sam,
  place,
  openApp,
}) => {
  await sam.createFriendship(owner);
  for (const user of [owner, sam]) {
    await user.createCheckin(place, { isSharedWithFriends: true });
  }
  const page = await openApp(sam, { path: getPath(place) });
  async function dragPhoto(deltaX: number, deltaY: number) {
    await waitUntilTappable(page);
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(300 + deltaX, 400 + deltaY, { steps: 8 });
    await page.mouse.up();
  }

  await getButton(page, /^Photo by/)
    .first()
    .click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(page.locator('[data-loading=true]')).toHaveCount(0);
  await dragPhoto(-200, 0);
  await expect(page.getByText('2 of 2')).toBeVisible();
  await dragPhoto(0, 200);

  await expect(getButton(page, 'Directions')).toBeVisible();
});

test('Directions hands the position to the maps app', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, { path: getPath(place) });

  await getButton(page, 'Directions').click();

  expect(await getOutput(page, 'directions')).toBe('43.7696,11.2558');
});

test('the owner renames a place', async ({ owner, place, openApp }) => {
  const page = await openApp(owner, { path: getPath(place) });

  await getButton(page, 'More options').click();
  await getButton(page, 'Edit place').click();
  await page
    .getByRole('textbox', { name: 'Name this place' })
    .fill('Old bridge');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Old bridge' })).toBeVisible();
});

test('the owner deletes a place', async ({ owner, place, openApp }) => {
  const page = await openApp(owner, { path: getPath(place) });

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete place').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Place deleted')).toBeVisible();

  await page.goto(getPath(place));
  await expect(page.getByText('No longer available')).toBeVisible();
});

test('a note that is being sent cannot be discarded', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, { path: getPath(place) });
  await getButton(page, 'Leave a note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Quiet');
  await page.route('**/notes', () => {});
  await getButton(page, 'Post note').click();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Leave and let it send')).toBeVisible();
  await expect(getButton(page, 'Discard')).toHaveCount(0);
});

test('miles in Settings apply to distances and limits, also after a restart', async ({
  sam,
  place,
  openApp,
}) => {
  const page = await openApp(sam, {
    path: '/settings',
    device: offsetPosition(FLORENCE, { northM: 3_200 }),
  });
  await page.getByRole('tab', { name: 'Miles' }).click();
  await waitUntilStored(page, 'imperial');

  await page.goto(getPath(place));

  await expect(page.getByText('Florence · 2.0 mi · Viewpoint')).toBeVisible();
  await expect(getButton(page, 'Check in, Get within 650 ft')).toBeDisabled();
});
