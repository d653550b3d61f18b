import { getButton, setDevice, setOnline } from '../support/device';
import { selectTab } from '../support/myMap';
import {
  captureScreen,
  expect,
  failRequests,
  stallRequests,
  test,
} from '../support/screenshots';

const device = { hasBasemap: false };
const DISCOVER = { path: '/discover', device };

test('discover', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), DISCOVER);
  await expect(getButton(page, 'Add to my map').first()).toBeVisible();
  await captureScreen(page, 'discover');
  await setOnline(page, false);
  await captureScreen(page, 'discover-offline');
});

test('discover, loading and error', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const loadingPage = await openApp(sam, {
    ...DISCOVER,
    beforeLoad: stallRequests(/\/discover$/),
  });
  await expect(loadingPage.getByRole('progressbar')).toBeVisible();
  await captureScreen(loadingPage, 'discover-loading');
  const page = await openApp(sam, {
    ...DISCOVER,
    beforeLoad: failRequests(/\/discover$/),
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'discover-error');
});

test('discover, empty and without location', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('sam'), {
    path: '/discover',
    device: {
      ...device,
      permissions: {
        location: 'blocked',
        camera: 'granted',
        contacts: 'requestable',
        notifications: 'requestable',
      },
    },
    beforeLoad: newPage =>
      newPage.route('**/api/discover?*', route =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      ),
  });
  await expect(page.getByText('Nothing new to discover')).toBeVisible();
  await captureScreen(page, 'discover-empty-location-denied');
});

test('my map, empty', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    device,
    beforeLoad: newPage =>
      newPage.route('**/api/me/offline/places?*', route =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      ),
  });
  await selectTab(page, 'My Map');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'my-map-empty');
});

test('my map, loading, error and offline', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const loadingPage = await openApp(sam, {
    device,
    beforeLoad: stallRequests(/\/me\/offline\/places$/),
  });
  await selectTab(loadingPage, 'My Map');
  await captureScreen(loadingPage, 'my-map-loading');
  const page = await openApp(sam, {
    device,
    beforeLoad: failRequests(/\/me\/offline\/places$/),
  });
  await selectTab(page, 'My Map');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'my-map-error');
  await setOnline(page, false);
  await captureScreen(page, 'my-map-offline');
});

test('paywall', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), {
    ...DISCOVER,
    beforeLoad: newPage =>
      newPage.route('**/api/places/*/save', route =>
        route.fulfill({ status: 402, json: { code: 'save_limit_reached' } }),
      ),
  });
  await getButton(page, 'Add to my map').first().click();
  await expect(getButton(page, 'Unlock for €4.99')).toBeVisible();
  await captureScreen(page, 'paywall');
  await setDevice(page, { purchaseOutcome: 'failure' });
  await getButton(page, 'Unlock for €4.99').click();
  await captureScreen(page, 'paywall-failed');
  await setDevice(page, { purchaseOutcome: 'unavailable' });
  await getButton(page, 'Close').click();
  await getButton(page, 'Add to my map').first().click();
  await expect(page.getByText('The store isn’t available.')).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');
});
