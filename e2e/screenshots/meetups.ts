import type { Page } from '@playwright/test';

import { getButton } from '../support/device';
import {
  captureScreen,
  expect,
  failRequests,
  test,
} from '../support/screenshots';

const device = { hasBasemap: false };

const openPanel = (page: Page) =>
  page.getByRole('checkbox', { name: 'Meetups' }).click();

test('meetups panel', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'));
  await openPanel(page);
  await expect(getButton(page, /^Join Golden hour/)).toBeVisible();
  await captureScreen(page, 'meetups');
});

test('meetup', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { device });
  await openPanel(page);
  await getButton(page, /^Golden hour photo walk, /).click();
  await expect(getButton(page, 'Giulia Conti, Host')).toBeVisible();
  await captureScreen(page, 'meetup');
  await getButton(page, 'Back').click();
  await getButton(page, 'Open chat of Silent study sprint').click();
  await expect(getButton(page, /^Meetup details/)).toBeVisible();
  await captureScreen(page, 'meetup-chat');
});

test('hosting a meetup', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { device });
  await openPanel(page);
  await getButton(page, 'Host a meetup').click();
  await getButton(page, / · \d/)
    .first()
    .click();
  await page.getByLabel('What’s the plan?').fill('Coffee and sketching');
  await captureScreen(page, 'meetup-create');
});

test('meetups panel, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device: { ...device, lat: 48.8584, lng: 2.2945 },
  });
  await openPanel(page);
  await expect(page.getByText('No meetups around here')).toBeVisible();
  await captureScreen(page, 'meetups-empty');
});

test('meetups panel, error', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device,
    beforeLoad: failRequests(/meetups/),
  });
  await openPanel(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'meetups-error');
});
