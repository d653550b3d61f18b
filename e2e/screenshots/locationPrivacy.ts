import type { PlaceSummary } from '../../src/api/generated';
import { getButton } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

test('place creation, audience and timing', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/new',
    device: { hasBasemap: false },
  });
  await getButton(page, 'Take photo').click();
  await page.getByLabel('Name this place').fill('Scooter lane');
  await page.getByRole('radio', { name: 'Hidden gem' }).click();
  await page.getByRole('tab', { name: 'In 2 hours' }).click();
  await captureScreen(page, 'create-place-delayed');
  await getButton(page, /^Drop it/).click();
  await captureScreen(page, 'create-place-home-question');
  await getButton(page, 'Yes, keep it private').click();
  await captureScreen(page, 'create-place-in-zone');
});

test('private zones', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { path: '/settings' });
  await getButton(page, 'Private zones').click();
  await captureScreen(page, 'private-zones-empty');
  await getButton(page, 'Add a zone').click();
  await captureScreen(page, 'private-zone');
  await getButton(page, 'Save zone').click();
  await captureScreen(page, 'private-zones');
});

test('own active check-in', async ({ createUser, openApp }) => {
  const user = await createUser('leo');
  const { items }: { items: PlaceSummary[] } = await user.send(
    'GET',
    '/map/cell-places?level=0&cell=0&category=cafe',
  );
  const place = items.find(item => item.saveKind !== 'been')!;
  await user.createCheckin(place, { isSharedWithFriends: true });
  const page = await openApp(user);
  await expect(getButton(page, 'Stop')).toBeVisible();
  await captureScreen(page, 'explore-active-checkin');
  await page.goto(`/places/${place.id}`);
  await page.getByText(/Your photo becomes public/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-active-checkin');
});

test('own followers', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/me',
    device: { hasBasemap: false },
  });
  await getButton(page, /follower/i).click();
  await expect(getButton(page, /^Remove @/).first()).toBeVisible();
  await captureScreen(page, 'followers-own');
});
