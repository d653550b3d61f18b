import type { APIRequestContext, Page } from '@playwright/test';

import { submitPlaceForm } from '../support/actions';
import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import { completeOnboarding } from '../support/links';

const EMAIL = 'ada@example.com';

async function requestCode(
  page: Page,
  request: APIRequestContext,
): Promise<string> {
  await page.getByLabel('Your email').fill(` ${EMAIL.toUpperCase()} `);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  return (await (await request.get('/api/dev/codes')).json())[EMAIL];
}

test('a new user signs in and creates a place, and a second user opens it', async ({
  openApp,
  createUser,
  request,
}) => {
  const page = await openApp(null);
  await page.getByLabel('6-digit code').fill(await requestCode(page, request));
  await completeOnboarding(page, '@Ada');

  await getButton(page, 'Drop a place').last().click();
  await getButton(page, 'Take photo').click();
  await page.getByLabel('Name this place').fill('Scooter lane');
  await page.getByRole('radio', { name: 'Hidden gem' }).click();
  await page.getByLabel('Add a note (optional)').fill('Best before nine.');
  await submitPlaceForm(page);
  await expect(getButton(page, 'Scooter lane, new')).toBeVisible();

  const secondPage = await openApp(await createUser('bob'));
  await getButton(secondPage, 'Scooter lane, new').click();
  await expect(
    secondPage.getByRole('heading', { name: 'Scooter lane' }),
  ).toBeVisible();
  await expect(secondPage.getByText('Best before nine.')).toBeVisible();
});

test('wrong codes are cleared and counted, until none is left', async ({
  openApp,
  request,
}) => {
  const page = await openApp(null);
  const code = await requestCode(page, request);
  const field = page.getByLabel('6-digit code');

  for (const message of [
    '4 attempts',
    '3 attempts',
    '2 attempts',
    '1 attempt',
    'No attempts',
  ]) {
    await field.fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(field).toHaveValue('');
  }
});

test('the code screen survives restarts', async ({ openApp, request }) => {
  const page = await openApp(null);
  const code = await requestCode(page, request);

  for (let restartCount = 0; restartCount < 2; restartCount++) {
    await page.reload();
    await expect(page.getByText('Check your email')).toBeVisible();
  }
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByLabel('Username')).toBeVisible();
});

test('a limit gives the real wait', async ({ openApp, request }) => {
  const page = await openApp(null);
  await page.getByLabel('Your email').fill(EMAIL);
  await request.post('/api/auth/code', { data: { email: EMAIL } });

  await getButton(page, 'Send me a code').click();

  await expect(page.getByText(/Try again in \d+ s\./)).toBeVisible();
});

test('an unreachable server offers Try again', async ({ openApp }) => {
  const page = await openApp(null, {
    beforeLoad: newPage =>
      newPage.route('**/api/auth/code', route => route.abort()),
  });

  await page.getByLabel('Your email').fill(EMAIL);
  await getButton(page, 'Send me a code').click();

  await expect(getButton(page, 'Try again')).toBeVisible();
});

test('a link that is opened before sign-in is followed afterwards', async ({
  openApp,
  createUser,
  request,
}) => {
  const place = await (
    await createUser('ada')
  ).createPlace({ title: 'Linked bench' });
  const page = await openApp(null, { path: `/places/${place.id}` });

  await page.getByLabel('6-digit code').fill(await requestCode(page, request));

  await expect(
    page.getByRole('heading', { name: 'Linked bench' }),
  ).toBeVisible();
});

test('signing out returns to sign-in, also after a restart', async ({
  openApp,
  createUser,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/settings' });

  await getButton(page, /^Sign out/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({
  openApp,
  createUser,
}) => {
  const ada = await createUser('ada');
  await ada.send('POST', '/auth/sign-out');

  const page = await openApp(ada);

  await expect(getButton(page, 'Send me a code')).toBeVisible();
});

test('a double tap on Continue skips no onboarding step', async ({
  openApp,
  request,
}) => {
  const page = await openApp(null);
  await page.getByLabel('6-digit code').fill(await requestCode(page, request));
  await page.getByLabel('Username').fill('ada');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('See what’s around you')).toBeVisible();
  await getButton(page, 'Continue').click({ trial: true });

  await getButton(page, 'Continue').dblclick({ delay: 60 });

  await expect(page.getByText('See what’s around you')).toBeHidden();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Skip')).toBeVisible();
});
