import { FLORENCE } from '../support/api';
import { getButton, setDevice, setOnline } from '../support/device';
import {
  captureScreen,
  expect,
  failRequests,
  test,
} from '../support/screenshots';

const BLOCKED = {
  location: 'blocked',
  camera: 'blocked',
  contacts: 'blocked',
  notifications: 'blocked',
} as const;

test('explore', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'));
  await expect(getButton(page, /places, including/).nth(2)).toBeVisible();
  await captureScreen(page, 'explore');
});

test('explore, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    beforeLoad: newPage =>
      newPage.route('**/api/places?*', route =>
        route.fulfill({ json: { level: 17, markers: [] } }),
      ),
  });
  await expect(page.getByText('Nobody has been here yet')).toBeVisible();
  await captureScreen(page, 'explore-empty');
});

test('explore, error', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    beforeLoad: failRequests(/\/places$/),
  });
  await expect(page.getByText('Places didn’t load.')).toBeVisible();
  await captureScreen(page, 'explore-error');
});

test('without permissions', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device: { permissions: BLOCKED },
  });
  await getButton(page, 'Choose a city').click();
  await page.getByLabel('Search for a city').fill('flore');
  await expect(getButton(page, 'Florence, Italy')).toBeVisible();
  await captureScreen(page, 'city-picker');
  await getButton(page, 'Florence, Italy').click();
  await expect(getButton(page, /places, including/).nth(2)).toBeVisible();
  await captureScreen(page, 'explore-location-denied');
  await getButton(page, 'Drop a place').click();
  await captureScreen(page, 'camera-denied');
});

test('creating a place', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device: { ...FLORENCE, accuracyM: 120 },
  });
  await expect(getButton(page, /places, including/).nth(2)).toBeVisible();
  await getButton(page, 'Drop a place').click();
  await captureScreen(page, 'camera-inaccurate');
  await setDevice(page, { accuracyM: 8 });
  await captureScreen(page, 'camera');
  await getButton(page, 'Take photo').click();
  await page.getByLabel('Name this place').fill('Scooter lane');
  await page.getByRole('radio', { name: 'Hidden gem' }).click();
  await captureScreen(page, 'create-place');
  await setOnline(page, false);
  await getButton(page, /^Drop it/).click();
  await expect(page.getByText(/Waiting for signal/)).toBeVisible();
  await captureScreen(page, 'explore-offline-queued');
});
