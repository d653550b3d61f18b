import type { Page } from '@playwright/test';

import { getButton, setDevice, setOnline } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

const INBOX = { path: '/notifications', device: { hasBasemap: false } };

/** Keeps the demo's entries unread for other screenshots. */
const skipMarkingRead = (page: Page) =>
  page.route('**/notifications/read', route => route.fulfill({ status: 204 }));

test('inbox', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    ...INBOX,
    beforeLoad: skipMarkingRead,
  });
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'inbox-permission');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'inbox');
  await setOnline(page, false);
  await captureScreen(page, 'inbox-offline');
});

test('inbox, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    ...INBOX,
    beforeLoad: newPage =>
      newPage.route('**/api/notifications', route =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      ),
  });
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'inbox-empty');
});

test('notification settings, denied', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    ...INBOX,
    path: '/settings',
  });
  await expect(getButton(page, 'Turn on alerts')).toBeVisible();
  await setDevice(page, { promptAnswer: 'blocked' });
  await getButton(page, 'Turn on alerts').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
});
