import { FLORENCE } from '../support/api';
import { getButton } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

const device = { hasBasemap: false };
const NAPLES = { lat: 40.8518, lng: 14.2681 };

const LOOKUP_PATH = `/areas/lookup?lat=${FLORENCE.lat}&lng=${FLORENCE.lng}`;
const EMPTY_LOOKUP_PATH = '/areas/lookup?lat=43.72&lng=10.4';

test('area mode', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'));
  await page.getByRole('switch', { name: 'Area mode' }).click();
  await expect(getButton(page, /^You are in/)).toBeVisible();
  await captureScreen(page, 'area-mode');
});

test('area standings', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { device });
  await page.getByRole('switch', { name: 'Area mode' }).click();
  await getButton(page, /yours$/).click();
  await expect(getButton(page, /^Around/).first()).toBeVisible();
  await captureScreen(page, 'area-standings');
});

test('badges and owned areas', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const { owner } = await sam.send('GET', LOOKUP_PATH);
  const page = await openApp(sam, { path: `/users/${owner.id}` });
  await expect(getButton(page, /^Areas · Level/)).toBeVisible();
  await captureScreen(page, 'profile-badges');
  await getButton(page, /areas? owned$/).click();
  await expect(getButton(page, 'Show everyone’s areas')).toBeVisible();
  await captureScreen(page, 'owned-areas');
});

test('area page', async ({ createUser, openApp }) => {
  const sam = await createUser('sam');
  const { id } = await sam.send('GET', LOOKUP_PATH);
  const page = await openApp(sam, { device, path: `/areas/${id}` });
  await expect(getButton(page, /^Rank 1,/)).toBeVisible();
  await captureScreen(page, 'area');
  const emptyArea = await sam.send('GET', EMPTY_LOOKUP_PATH);
  await page.goto(`/areas/${emptyArea.id}`);
  await expect(page.getByText('No places here yet')).toBeVisible();
  await captureScreen(page, 'area-empty');
});

test('rankings', async ({ createUser, openApp }) => {
  // Early on a Monday the demo has no place from this week. Naples is in the viewer's time zone.
  await (await createUser('ines')).createPlace(NAPLES);
  const page = await openApp(await createUser('sam'), {
    device,
    path: '/rankings',
  });
  await expect(getButton(page, /^Rank 1,/)).toBeVisible();
  await captureScreen(page, 'rankings-week');
  await page.getByRole('tab', { name: 'Florence' }).click();
  await expect(getButton(page, /^Rank 1,.*points$/)).toBeVisible();
  await captureScreen(page, 'rankings-city');
  await page.route('**/api/rankings/places', route =>
    route.fulfill({ json: { rows: [] } }),
  );
  await page.getByRole('tab', { name: 'Places' }).click();
  await expect(page.getByText('First place is open')).toBeVisible();
  await captureScreen(page, 'rankings-empty');
});
