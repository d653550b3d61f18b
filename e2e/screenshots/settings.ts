import { getButton, setOnline } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

test('settings', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/settings',
    device: { hasBasemap: false },
  });
  await expect(page.getByRole('switch').nth(3)).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, /^Sign out/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account');

  await setOnline(page, false);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'settings-offline');
});
