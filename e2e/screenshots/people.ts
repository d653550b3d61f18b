import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/api';
import { getButton, setDevice } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

const device = { hasBasemap: false };

const goBack = (page: Page) => getButton(page, 'Back').click();

async function findProfilePath(viewer: ApiUser, username: string) {
  const { items } = await viewer.send('GET', `/users?username=${username}`);
  return `/users/${items[0].id}`;
}

test('another user’s profile', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const path = await findProfilePath(sam, 'leo');
  const page = await openApp(sam, { path, device });
  await expect(getButton(page, 'On the map')).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, /^\d+ following/).click();
  await expect(getButton(page, 'Friends, @giulia')).toBeVisible();
  await captureScreen(page, 'follow-list');
  await goBack(page);

  await getButton(page, 'More options').click();
  await getButton(page, 'Report this person').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(page, 'report');

  await page.reload();
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Block @leo?')).toBeVisible();
  await captureScreen(page, 'block');
});

test('the own profile', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { path: '/me', device });
  await expect(getButton(page, 'On the map')).toBeVisible();
  await captureScreen(page, 'own-profile');
  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'edit-profile');
});

test('friends', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/friends',
    device,
  });
  await expect(page.getByText(/in common/).first()).toBeVisible();
  await captureScreen(page, 'friends');
  await page.getByLabel('Search by name or username').fill('ma');
  await expect(getButton(page, 'Marco Bianchi, @marco')).toBeVisible();
  await captureScreen(page, 'user-search');
  await page.getByLabel('Search by name or username').fill('zzz');
  await expect(page.getByText('Nobody by that name')).toBeVisible();
  await captureScreen(page, 'user-search-empty');
  await getButton(page, 'Clear text').click();

  await getButton(page, 'My code').click();
  await captureScreen(page, 'qr-code');
  await page.getByRole('tab', { name: 'Scan' }).click();
  await captureScreen(page, 'qr-scanner');
  await setDevice(page, {
    permissions: {
      location: 'granted',
      camera: 'blocked',
      contacts: 'requestable',
      notifications: 'requestable',
    },
  });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'qr-scanner-denied');
  await goBack(page);

  await getButton(page, 'Contacts').click();
  await captureScreen(page, 'contacts-prompt');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Follow, @priya')).toBeVisible();
  await captureScreen(page, 'contacts');
});

test('a new account', async ({ createUser, openApp }) => {
  const user = await createUser('a_very_long_username');
  await user.send('PATCH', '/me', {
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley de Luca',
  });
  const stranger = await createUser('stranger');
  await user.send('PUT', `/users/${stranger.id}/block`);
  Object.assign(
    user.account,
    await user.send('PUT', '/me/onboarding', { step: 'people' }),
  );
  const page = await openApp(user, { device });
  await getButton(page, /^Follow, /)
    .first()
    .click();
  await captureScreen(page, 'onboarding-people');
  // Other screenshots show the demo users' followers.
  await getButton(page, /^Following, /).click();

  await getButton(page, 'Continue').click();
  for (const [index, label] of ['Next', 'Next', 'Start exploring'].entries()) {
    await expect(page.getByLabel(`Step ${index + 1} of 3`)).toBeVisible();
    await captureScreen(page, `tour-${index + 1}`);
    await getButton(page, label).click();
  }

  await getButton(page, 'Profile').click();
  await expect(page.getByText('Leave your first mark')).toBeAttached();
  await captureScreen(page, 'own-profile-empty');
  await getButton(page, 'Friends').click();
  await expect(page.getByText('People to follow')).toBeVisible();
  await captureScreen(page, 'friends-empty');
  await page.goto('/blocked');
  await expect(getButton(page, 'Unblock @stranger')).toBeVisible();
  await captureScreen(page, 'block-list');
  await page.goto('/privacy');
  await captureScreen(page, 'privacy');
  await page.goto('/terms');
  await captureScreen(page, 'terms');
});

test('contacts, denied', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/friends',
    device: { ...device, promptAnswer: 'blocked' },
  });
  await getButton(page, 'Contacts').click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'contacts-denied');
});

test('block list, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/blocked',
    device,
  });
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'block-list-empty');
});

test('onboarding with nobody to follow', async ({ createUser, openApp }) => {
  const user = await createUser('pioneer');
  Object.assign(
    user.account,
    await user.send('PUT', '/me/onboarding', { step: 'people' }),
  );
  const page = await openApp(user, {
    device,
    beforeLoad: newPage =>
      newPage.route(/suggested-users/, route => route.fulfill({ json: [] })),
  });
  await expect(page.getByLabel(/^QR code/)).toBeVisible();
  await captureScreen(page, 'onboarding-people-empty');
});
