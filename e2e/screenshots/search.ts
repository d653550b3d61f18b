import { randomUUID } from 'node:crypto';

import { FLORENCE } from '../support/api';
import { getButton, setOnline } from '../support/device';
import {
  captureScreen,
  expect,
  failRequests,
  stallRequests,
  test,
} from '../support/screenshots';

const device = { hasBasemap: false };

test('search', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { device });
  await getButton(page, 'Search').click();
  const field = page.getByRole('textbox');
  const submitText = async (text: string) => {
    await field.fill(text);
    await field.press('Enter');
  };

  await submitText('cafes my friends like');
  await expect(getButton(page, 'Remove Friends')).toBeVisible();
  await captureScreen(page, 'search-answer');
  await submitText('somewhere romantic');
  await expect(getButton(page, 'Remove Romantic')).toBeVisible();
  await captureScreen(page, 'search-reasons');
  await submitText('I want sushi near me');
  await expect(page.getByText(/^I found nothing/)).toBeVisible();
  await captureScreen(page, 'search-absent');
  await submitText('2 days in Narnia');
  await expect(getButton(page, 'Remove Narnia')).toBeVisible();
  await captureScreen(page, 'search-unknown-city');
  await field.fill('mar');
  await expect(page.getByText('Cities')).toBeVisible();
  await captureScreen(page, 'search-typing');
  await field.fill('');
  await expect(getButton(page, /^3 days in Florence/)).toBeVisible();
  await captureScreen(page, 'search-home');
  await setOnline(page, false);
  await captureScreen(page, 'search-offline');
});

test('search, loading and error', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const options = { device, path: '/search?text=coffee' };
  const loadingPage = await openApp(sam, {
    ...options,
    beforeLoad: stallRequests(/assistant/),
  });
  await expect(loadingPage.getByRole('progressbar')).toBeVisible();
  await captureScreen(loadingPage, 'search-loading');
  const errorPage = await openApp(sam, {
    ...options,
    beforeLoad: failRequests(/assistant/),
  });
  await expect(errorPage.getByText('That didn’t load')).toBeVisible();
  await captureScreen(errorPage, 'search-error');
});

test('plan', async ({ createUser, openApp }) => {
  const user = await createUser('priya');
  const { plan } = await user.send('POST', '/assistant/search', {
    text: '2 days in a city',
    ...FLORENCE,
  });
  const page = await openApp(user, { path: `/plans/${plan.id}` });
  await expect(getButton(page, 'Share')).toBeVisible();
  await captureScreen(page, 'plan');
});

test('plan, editing and offline', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('priya'), { device });
  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('a month here, no study spots');
  await page.getByRole('textbox').press('Enter');
  await expect(getButton(page, 'Open plan')).toBeVisible();
  await captureScreen(page, 'search-plan-notice');
  await getButton(page, 'Open plan').click();
  await getButton(page, /^Options for/)
    .first()
    .click();
  await expect(getButton(page, 'Move later')).toBeVisible();
  await captureScreen(page, 'plan-stop-menu');
  await getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
  await setOnline(page, false);
  await captureScreen(page, 'plan-offline');
});

test('plan, replacing a stop', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device,
    path: '/search',
  });
  await getButton(page, /^3 days in Florence/).click();
  await getButton(page, /^Options for/)
    .first()
    .click();
  await getButton(page, 'Replace with another place').click();
  await expect(getButton(page, /from this stop/).first()).toBeVisible();
  await captureScreen(page, 'plan-replace');
});

test('plan, loading, error and deleted', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const options = { device, path: `/plans/${randomUUID()}` };
  const loadingPage = await openApp(sam, {
    ...options,
    beforeLoad: stallRequests(/plans/),
  });
  await expect(loadingPage.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(loadingPage, 'plan-loading');
  const errorPage = await openApp(sam, {
    ...options,
    beforeLoad: failRequests(/plans/),
  });
  await expect(getButton(errorPage, 'Try again')).toBeVisible();
  await captureScreen(errorPage, 'plan-error');
  const page = await openApp(sam, options);
  await expect(page.getByRole('heading', { name: /plan/ })).toBeVisible();
  await captureScreen(page, 'plan-deleted');
});
