import { FLORENCE, offsetPosition } from '../support/api';
import { getButton, setOnline, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  createPrivatePlace,
  getFilterField,
  getMarker,
  getRow,
  openMyMap,
} from '../support/myMap';

const getNorth = (northM: number) => offsetPosition(FLORENCE, { northM });

test('the Lists tab finds a list offline, by its name or by a place in it', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const giulia = await createUser('giulia');
  for (const [name, title, northM] of [
    ['Saturday dinner', 'Corner bistro', 0],
    ['Morning walk', 'Rose garden', 400],
  ] as const) {
    const place = await giulia.createPlace({ title, ...getNorth(northM) });
    await sam.send('POST', '/lists', { name, placeId: place.id });
  }
  const page = await openApp(sam);
  await waitUntilStored(page, '"hasVoted"');
  await setOnline(page, false);
  await page.goto('/');
  await openMyMap(page, 'Lists');

  await getFilterField(page).fill('rose');
  await expect(getButton(page, /^Saturday dinner/)).toBeHidden();
  await expect(getButton(page, /^Morning walk/)).toBeVisible();
  await expect(getMarker(page, 'Corner bistro')).toBeHidden();
  await expect(getMarker(page, 'Rose garden')).toBeVisible();

  await getFilterField(page).fill('dinner');
  await expect(getButton(page, /^Morning walk/)).toBeHidden();
  await expect(getMarker(page, 'Corner bistro')).toBeVisible();
});

test('a month narrows the visit history, its totals and its markers', async ({
  createUser,
  openApp,
  setServerTime,
}) => {
  await setServerTime('2026-11-20T12:00:00Z');
  const sam = await createUser('sam');
  await sam.createPlace({ title: 'Autumn market' });
  await setServerTime('2026-12-05T12:00:00Z');
  await sam.createPlace({ title: 'Winter lights', ...getNorth(400) });
  const page = await openApp(sam);
  await openMyMap(page, 'Been There');
  await expect(page.getByText(/^2\splaces$/)).toBeVisible();

  await getButton(page, 'Showing: All time').click();
  await getButton(page, /^November/).click();

  await expect(getRow(page, 'Winter lights')).toBeHidden();
  await expect(getRow(page, 'Autumn market')).toBeVisible();
  await expect(page.getByText(/^1\u2002place$/).first()).toBeVisible();
  await expect(getMarker(page, 'Winter lights')).toBeHidden();
  await expect(getMarker(page, 'Autumn market')).toBeVisible();
});

test('changes from another phone arrive without a download of every private place', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const hotel = await createPrivatePlace(sam, { title: 'Hotel' });
  const bar = await createPrivatePlace(sam, { title: 'Bar', ...getNorth(400) });
  const page = await openApp(sam);
  await waitUntilStored(page, '"section":"private"');
  await openMyMap(page, 'Private');
  await expect(getRow(page, 'Bar')).toBeVisible();
  const wholeRequests: string[] = [];
  page.on('request', request => {
    if (
      /offline\/(places\?section=private|place-details)$/.test(request.url())
    ) {
      wholeRequests.push(request.url());
    }
  });

  await sam.send('PUT', `/places/${hotel.id}/private-note`, { text: '#bed' });
  await sam.send('DELETE', `/places/${bar.id}`);
  await createPrivatePlace(sam, { title: 'Park', ...getNorth(800) });

  await expect(getButton(page, /^Hotel, .*#bed/)).toBeVisible();
  await expect(getRow(page, 'Park')).toBeVisible();
  await expect(getRow(page, 'Bar')).toBeHidden();
  expect(wholeRequests).toEqual([]);
});
