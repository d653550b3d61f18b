import type { ChatSummary } from '../../src/api/generated';
import { openMeetupsPanel } from '../support/actions';
import { getButton } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

const device = { hasBasemap: false };

test('meetups panel', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'));
  await openMeetupsPanel(page);
  await expect(getButton(page, /^Join Golden hour/)).toBeVisible();
  await captureScreen(page, 'meetups');
});

test('meetup', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { device });
  await openMeetupsPanel(page);
  await getButton(page, /^Golden hour photo walk, /).click();
  await expect(getButton(page, 'Giulia Conti, Host')).toBeVisible();
  await captureScreen(page, 'meetup');
});

test('hosting a meetup', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { device });
  await openMeetupsPanel(page);
  await getButton(page, 'Host a meetup').click();
  await getButton(page, / · \d/).first().click();
  await page.getByLabel('What’s the plan?').fill('Coffee and sketching');
  await captureScreen(page, 'meetup-create');
});

test('meetups panel, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device: { ...device, lat: 48.8584, lng: 2.2945 },
  });
  await openMeetupsPanel(page);
  await expect(page.getByText('No meetups around here')).toBeVisible();
  await captureScreen(page, 'meetups-empty');
});

test('meetup, ended', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const { items } = await sam.send('GET', '/chats');
  const { meetupId } = items.find(
    ({ title }: ChatSummary) => title === 'Pizza night',
  );
  const page = await openApp(sam, { device, path: `/meetups/${meetupId}` });
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  await captureScreen(page, 'meetup-ended');
});
