import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/api';
import { getButton, setDevice, setOnline } from '../support/device';
import {
  captureScreen,
  expect,
  failRequests,
  stallRequests,
  test,
} from '../support/screenshots';

const device = { hasBasemap: false };
const PEOPLE_REQUESTS = /\/users\/|\/me\/(friends|.*-users|.*-followers)/;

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
  await getButton(page, 'Match my contacts').click();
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
});

for (const name of ['profile', 'friends']) {
  test(`${name} without data`, async ({ createUser, openApp }) => {
    const sam = await createUser('sam');
    const path =
      name === 'profile' ? await findProfilePath(sam, 'leo') : '/friends';
    const page = await openApp(sam, {
      path,
      device,
      beforeLoad: stallRequests(PEOPLE_REQUESTS),
    });
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await failRequests(PEOPLE_REQUESTS)(page);
    await page.reload();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`);

    await setOnline(page, false);
    await captureScreen(page, `${name}-offline`);
  });
}
