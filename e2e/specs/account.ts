import { getButton, getOutput } from '../support/device';
import { expect, test } from '../support/fixtures';
import { loseResponse } from '../support/network';

test('the export is handed to the share sheet as a ZIP archive', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  await ada.createPlace();
  const page = await openApp(ada, { path: '/settings' });

  await getButton(page, /^Export my data/).click();

  await expect.poll(() => getOutput(page, 'shareFile')).toBeDefined();
  const content = await page.evaluate(
    async uri => (await fetch(uri!)).text(),
    await getOutput(page, 'shareFile'),
  );
  expect(content).toMatch(/^PK[^]*places\.geojson/);
});

test('deleting the account needs the username, then removes its places', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  await ada.createPlace();
  const page = await openApp(ada, { path: '/settings' });

  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type ada to confirm').fill('Ada');
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  const otherPage = await openApp(await createUser('bob'));
  await expect(otherPage.getByText('Nobody has been here yet')).toBeVisible();
});

test('a deletion whose response is lost is confirmed', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/settings' });
  await loseResponse(page, 'DELETE', '**/api/me');
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type ada to confirm').fill('ada');

  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});
