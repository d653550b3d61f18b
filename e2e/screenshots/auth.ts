import { getButton } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

test('signing in', async ({ openApp, request }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Your email').fill('ada@example.com');
  await getButton(page, 'Send me a code').click();
  await page.getByLabel('6-digit code').fill('123');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');

  const codes = await (await request.get('/api/dev/codes')).json();
  await page.getByLabel('6-digit code').fill(codes['ada@example.com']);
  await page.getByLabel('Username').fill('giulia');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('That username is taken.')).toBeVisible();
  await captureScreen(page, 'username-taken');

  await page.getByLabel('Username').fill('ada');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('See what’s around you')).toBeVisible();
  await captureScreen(page, 'location-prompt');
});

test('sign-in limits', async ({ openApp, request }) => {
  const page = await openApp(null);
  await request.post('/api/auth/code', { data: { email: 'eve@example.com' } });
  await page.getByLabel('Your email').fill('eve@example.com');
  await getButton(page, 'Send me a code').click();
  await expect(page.getByText(/Try again in/)).toBeVisible();
  await captureScreen(page, 'sign-in-limit');

  await page.getByLabel('Your email').fill('finn@example.com');
  await getButton(page, 'Send me a code').click();
  for (const message of ['4', '3', '2', '1', 'No attempts']) {
    await page.getByLabel('6-digit code').fill('000000');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await captureScreen(page, 'sign-in-no-attempts');
});
