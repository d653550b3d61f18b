import type { MapMarker } from '../../src/api/generated';
import { submitPlaceForm } from '../support/actions';
import { FLORENCE } from '../support/api';
import { getButton, setDevice, setOnline } from '../support/device';
import {
  captureScreen,
  expect,
  failRequests,
  stallRequests,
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

test('explore, filters and the list', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device: { hasBasemap: false },
  });
  await getButton(page, /^More categories/).click();
  await captureScreen(page, 'explore-categories');
  await getButton(page, 'Fewer categories').click();
  await getButton(page, 'Filter by people').click();
  await captureScreen(page, 'explore-scope');
  await page.getByRole('checkbox', { name: 'Following' }).click();
  await getButton(page, /places in view/).click();
  await captureScreen(page, 'explore-list');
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
  await submitPlaceForm(page);
  await expect(page.getByText(/Waiting for signal/)).toBeVisible();
  await captureScreen(page, 'explore-offline-queued');
});

test('uploads that need a decision', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/new',
    device: { hasBasemap: false },
    beforeLoad: newPage => newPage.clock.install(),
  });
  await failRequests(/\/photos$/)(page);
  await getButton(page, 'Take photo').click();
  await getButton(page, /^Drop it/).click();
  await captureScreen(page, 'create-place-invalid');
  await page
    .getByLabel('Name this place')
    .fill('The wooden bench behind the second gate, past the lemon tree');
  await page.getByRole('radio', { name: 'Nature' }).click();
  await submitPlaceForm(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'explore-upload-failed');

  await page.clock.fastForward(31 * 60_000);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Keep as private')).toBeVisible();
  await captureScreen(page, 'explore-upload-expired');
});

test('a photo that is too old', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    path: '/new',
    device: { hasBasemap: false },
    beforeLoad: newPage => newPage.clock.install(),
  });
  await getButton(page, 'Take photo').click();
  await page.getByLabel('Name this place').fill('Scooter lane');
  await page.clock.fastForward(5 * 60_000);
  await expect(getButton(page, 'Retake the photo')).toBeVisible();
  await captureScreen(page, 'create-place-expired');
});

test('stacked places, and one opened from its marker', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const page = await openApp(sam, { device: { hasBasemap: false } });
  await stallRequests(/\/places\/[^/]+$/)(page);
  await getButton(page, /(?<!Notifications), new$/)
    .first()
    .dispatchEvent('click');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'place-opening');

  // The demo city has no stack, so one of its clusters is moved under the user.
  const { level, markers } = await sam.send(
    'GET',
    '/places?south=43.76&north=43.78&west=11.24&east=11.27&zoom=14',
  );
  const cluster = markers.find((marker: MapMarker) => marker.placeCount > 3);
  await page.route('**/api/places?*', route =>
    route.fulfill({ json: { level, markers: [{ ...cluster, ...FLORENCE }] } }),
  );
  await page.goto('/');
  await expect(async () => {
    await getButton(
      page,
      new RegExp(`^${cluster.placeCount} places, including`),
    ).click({
      timeout: 2_000,
    });
    await expect(page.getByText('Places at this spot')).toBeVisible({
      timeout: 1_000,
    });
  }).toPass();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'stacked-places');
});
