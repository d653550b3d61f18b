import type { Page } from '@playwright/test';

import { confirmAction } from '../support/actions';
import { getButton, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  AMBIGUOUS_CSV,
  pickFiles,
  TAKEOUT_LIST,
  TRIP_KML,
} from '../support/imports';
import { listPrivatePlaces } from '../support/myMap';
import { discardResponse } from '../support/network';

async function importTrip(page: Page) {
  await pickFiles(page, { 'trip.kml': TRIP_KML });
  await getButton(page, 'Import 3 places').click();
  await expect(page.getByText('3 places imported')).toBeVisible();
}

async function pasteCoordinates(page: Page, text: string) {
  await getButton(page, 'Find the spot').click();
  await page.getByLabel('Town, map link or coordinates').fill(text);
  await getButton(page, /^Go to this spot/).click();
}

test('files picked from an empty My Map become private places', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada);
  await page.getByRole('tab', { name: 'My Map' }).click();
  await getButton(page, 'Import places').click();
  await pickFiles(page, { 'Été.csv': TAKEOUT_LIST, 'trip.kml': TRIP_KML });
  await expect(page.getByText('6 places found')).toBeVisible();
  await expect(page.getByText(/1 track or shape skipped/)).toBeVisible();
  await getButton(page, 'Import 4 places').click();
  await getButton(page, 'Show on My Map').click();
  await expect(getButton(page, /^Corner café, Cafe/)).toBeVisible();
  expect(await listPrivatePlaces(ada)).toContainEqual(
    expect.objectContaining({ privateNote: 'Try the cake\n#été' }),
  );
});

test('a file that was imported before adds nothing', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  await importTrip(await openApp(ada, { path: '/import' }));
  const page = await openApp(ada, { path: '/import' });

  await pickFiles(page, { 'trip.kml': TRIP_KML });

  await expect(page.getByText('3 already on your map')).toBeVisible();
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});

test('an import that is undone in Settings leaves another phone’s open My Map', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/import' });
  await importTrip(page);
  await getButton(page, 'Show on My Map').click();
  await expect(getButton(page, /^Hilltop lookout/).first()).toBeVisible();
  const secondPhone = await openApp(ada, { path: '/settings' });

  await getButton(secondPhone, /^Import places/).click();
  await getButton(secondPhone, 'Undo').click();
  await confirmAction(secondPhone, 'Undo import');

  await expect(getButton(page, /^Hilltop lookout/)).toHaveCount(0);
  expect(await listPrivatePlaces(ada)).toEqual([]);
});

test('places one row before the import and one after it', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/import' });
  await pickFiles(page, { 'List.csv': TAKEOUT_LIST });
  await getButton(page, 'Place now').click();
  await expect(page.getByText('A rough guess.')).toBeVisible();
  await getButton(page, 'Save pin').click();
  await expect(getButton(page, 'Move the map to the spot')).toBeDisabled();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Import 2 places').click();

  await getButton(page, /^1 needs a position, They wait/).click();
  await getButton(page, /^Secret garden/).click();
  await pasteCoordinates(page, '45.4340, 12.3388');
  await getButton(page, 'Save pin').click();

  await expect(page.getByText('Everything has a position')).toBeVisible();
  expect(await listPrivatePlaces(ada)).toContainEqual(
    expect.objectContaining({
      title: 'Secret garden',
      privateNote: 'Ring twice\n#list',
      cityName: 'Venice',
      lat: expect.closeTo(45.434, 4),
      lng: expect.closeTo(12.3388, 4),
    }),
  );
});

test('the pin editor asks before it discards typed text, and not after a save', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/import' });
  await pickFiles(page, { 'List.csv': TAKEOUT_LIST });
  await getButton(page, 'Place now').click();
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill('Nonna’s');

  await getButton(page, 'Close').click();
  await confirmAction(page, 'Keep editing');
  await expect(nameField).toHaveValue('Nonna’s');
  await getButton(page, 'Skip').click();
  await confirmAction(page, 'Discard');
  await expect(nameField).toHaveValue('Secret garden');
  await nameField.fill('Walled garden');
  await pasteCoordinates(page, '45.4340, 12.3388');
  await getButton(page, 'Save pin').click();

  await expect(getButton(page, 'Import 2 places')).toBeVisible();
});

test('an import of several batches is downloaded at its end, and shown on the map', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/import' });
  await waitUntilStored(page, '"section":"private"');
  const rows = Array.from(
    { length: 1_500 },
    (_, index) => `Place ${index},45.44,12.33`,
  );
  await pickFiles(page, { 'all.csv': ['name,lat,lng', ...rows].join('\n') });
  const requests: string[] = [];
  page.on('request', request => {
    const [name] = /section=private$|\/places$/.exec(request.url()) ?? [];
    requests.push(...(name ? [name] : []));
  });

  await getButton(page, 'Import 1,500 places').click();
  await getButton(page, 'Show on My Map').click();

  await expect(page.getByText('1,500 places', { exact: true })).toBeVisible();
  await expect(
    page.locator('.maplibregl-marker', { hasText: /1(\.5)?k/ }),
  ).toBeInViewport();
  expect(requests.slice(0, 4)).toEqual([
    '/places',
    '/places',
    '/places',
    'section=private',
  ]);
});

test('corrected columns and date order apply to a spreadsheet’s import', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/import' });
  await pickFiles(page, { 'shops.csv': AMBIGUOUS_CSV });
  await expect(page.getByText(/could be day or month first/)).toBeVisible();
  await getButton(page, 'Check columns and dates').click();
  await getButton(page, 'Name').click();
  await page.getByRole('radio', { name: 'Leave out' }).click();
  await getButton(page, 'Add to note').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await page.getByRole('radio', { name: '01/02 is 1 February' }).click();
  await getButton(page, 'Apply').click();

  await getButton(page, 'Import 1 place').click();

  await expect(page.getByText('1 place imported')).toBeVisible();
  expect(await listPrivatePlaces(ada)).toMatchObject([
    { title: 'Book cellar', createdAt: '2024-02-01T12:00:00Z' },
  ]);
});

test('an import that is retried after a lost response stores each place once', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const page = await openApp(ada, { path: '/import' });
  await pickFiles(page, { 'trip.kml': TRIP_KML });
  await page.route('**/api/imports/*/places', discardResponse, { times: 1 });

  await getButton(page, 'Import 3 places').click();
  await expect(page.getByText('The import stopped.')).toBeVisible();
  await expect(async () => {
    await getButton(page, 'Import 3 places').click({ timeout: 1_000 });
    await expect(page.getByText('3 places imported')).toBeVisible();
  }).toPass();

  expect(await listPrivatePlaces(ada)).toHaveLength(3);
});
