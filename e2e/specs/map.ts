import { FLORENCE, offsetPosition } from '../support/api';
import { getButton, getDevice, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';
import { stallRequests } from '../support/screenshots';

const HOUR_MS = 60 * 60_000;
const NO_LOCATION = {
  location: 'blocked',
  camera: 'granted',
  contacts: 'blocked',
  notifications: 'blocked',
} as const;

test('acceptance 1: an empty map has no markers and suggests creating a place', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'));

  await expect(page.getByText('Nobody has been here yet')).toBeVisible();
  await expect(page.locator('.maplibregl-marker[role=button]')).toHaveCount(0);
});

test('acceptance 6: the new-place badge of a 23-hour-old place is gone 2 hours later', async ({
  createUser,
  openApp,
  setServerTime,
}) => {
  const ada = await createUser('ada');
  await setServerTime(new Date(Date.now() - 23 * HOUR_MS));
  await ada.createPlace({ title: 'River bridge' });
  const page = await openApp(ada, {
    beforeLoad: newPage => newPage.clock.install(),
  });
  await expect(getButton(page, 'River bridge, new')).toBeVisible();

  await page.clock.fastForward(2 * HOUR_MS);

  await expect(getButton(page, 'River bridge')).toBeVisible();
});

test('acceptance 12: another user sees a private place nowhere', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const secret = await ada.createPlace({
    title: 'Secret bench',
    visibility: 'private',
  });
  await ada.createPlace({
    title: 'Open square',
    ...offsetPosition(FLORENCE, { northM: 400 }),
  });
  const page = await openApp(await createUser('bob'));
  const secretElements = page
    .getByLabel('Secret bench')
    .or(page.getByText('Secret bench'));

  for (const path of ['/', '/discover', `/users/${ada.id}`]) {
    await page.goto(path);
    await expect(page.getByLabel('Open square').first()).toBeVisible();
    await expect(secretElements).toHaveCount(0);
  }
  await page.goto(`/places/${secret.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
});

test('a category chip filters the markers', async ({ createUser, openApp }) => {
  const ada = await createUser('ada');
  await ada.createPlace({ title: 'Corner cafe', category: 'cafe' });
  await ada.createPlace({
    title: 'Hill top',
    ...offsetPosition(FLORENCE, { northM: 400 }),
  });
  const page = await openApp(ada);
  await expect(getButton(page, /^Hill top/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Cafe' }).click();

  await expect(getButton(page, /^Hill top/)).toBeHidden();
  await expect(getButton(page, /^Corner cafe/)).toBeVisible();
});

test('a category behind the last chip filters, and stays in the row', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  await ada.createPlace({ title: 'Old oak', category: 'nature' });
  await ada.createPlace(offsetPosition(FLORENCE, { northM: 400 }));
  const page = await openApp(ada);
  await expect(getButton(page, /^2 places in view/)).toBeVisible();

  await getButton(page, 'More categories').click();
  await page.getByRole('checkbox', { name: 'Nature' }).click();
  await getButton(page, 'Fewer categories').click();

  await expect(page.getByRole('checkbox', { name: 'Nature' })).toBeChecked();
  await expect(getButton(page, /^1 place in view/)).toBeVisible();
});

test('the places in view open as a list', async ({ createUser, openApp }) => {
  const ada = await createUser('ada');
  for (const northM of [0, 10, 400, 20_000]) {
    await ada.createPlace({
      title: `Bench ${northM}`,
      ...offsetPosition(FLORENCE, { northM }),
    });
  }
  const page = await openApp(ada);

  await getButton(page, /^3 places in view/).click();

  await expect(getButton(page, /^Bench \d+, Viewpoint/)).toHaveCount(3);
});

test('a cluster of places at one coordinate zooms in and then lists them', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  for (const title of ['Stall one', 'Stall two', 'Stall three']) {
    await ada.createPlace({ title });
  }
  const page = await openApp(ada);

  await expect(async () => {
    await getButton(page, /^3 places, including/).click({ timeout: 2_000 });
    await expect(page.getByText('Places at this spot')).toBeVisible({
      timeout: 1_000,
    });
  }).toPass();

  await expect(getButton(page, /^Stall/)).toHaveCount(3);
});

test('without location, a chosen city is shown and remembered', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), {
    device: { permissions: NO_LOCATION },
  });
  const getCenterLat = async () => (await getDevice(page)).mapCamera?.lat;

  await getButton(page, 'Choose a city').click();
  await page.getByLabel('Search for a city').fill('lisboa');
  await getButton(page, 'Lisbon, Portugal').click();
  await expect.poll(getCenterLat).toBeCloseTo(38.72, 1);
  await page.goto('/');

  await expect(page.getByText('Location is off.')).toBeVisible();
  await expect.poll(getCenterLat).toBeCloseTo(38.72, 1);
});

test('a marker opens its place with photo and title before any response', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  await ada.createPlace({ title: 'River bridge' });
  const page = await openApp(ada);
  const marker = getButton(page, /^River bridge/);
  const photoUrl = await marker.locator('img').getAttribute('src');
  await stallRequests(/./)(page);

  await marker.click();

  await expect(
    page.getByRole('heading', { name: 'River bridge' }),
  ).toBeInViewport();
  await expect(page.locator(`img[src="${photoUrl}"]`).last()).toHaveCSS(
    'width',
    '390px',
  );
});

test('a warm start shows the last markers before any response', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  await ada.createPlace({ title: 'River bridge' });
  const page = await openApp(ada);
  await waitUntilStored(page, 'River bridge');
  await expect(getButton(page, /^River bridge/).locator('img')).toBeVisible();
  await stallRequests(/./)(page);

  await page.reload();

  await expect(
    getButton(page, /^River bridge/).locator('img'),
  ).toBeInViewport();
});
