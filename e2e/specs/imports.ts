import type { Page } from '@playwright/test';

import { confirmAction } from '../support/actions';
import type { ApiUser } from '../support/api';
import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  AMBIGUOUS_CSV,
  pickFiles,
  TAKEOUT_LIST,
  TRIP_KML,
} from '../support/imports';

async function listPrivatePlaces(user: ApiUser) {
  return (await user.send('GET', '/me/map?section=private')).items;
}

async function pasteCoordinates(page: Page, text: string) {
  await getButton(page, 'Find the spot').click();
  await page.getByLabel('Town, map link or coordinates').fill(text);
  await getButton(page, /^Go to this spot/).click();
}

test('imports from an empty My Map, adds nothing twice, and undoes', async ({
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

  const secondPhone = await openApp(ada, { path: '/settings' });
  await getButton(secondPhone, /^Import places/).click();
  await pickFiles(secondPhone, { 'trip.kml': TRIP_KML });
  await expect(secondPhone.getByText('3 already on your map')).toBeVisible();
  await expect(getButton(secondPhone, 'Nothing to import')).toBeDisabled();
  await getButton(secondPhone, 'Remove trip.kml').click();
  await getButton(secondPhone, 'Undo').click();
  await confirmAction(secondPhone, 'Undo import');

  await expect(getButton(page, /^Corner café/)).toHaveCount(0);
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

test('corrects a spreadsheet, and survives a lost response', async ({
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
  await page.route(
    '**/api/imports/*/places',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await getButton(page, 'Import 1 place').click();
  await expect(page.getByText('The import stopped.')).toBeVisible();
  await expect(async () => {
    await getButton(page, 'Import 1 place').click({ timeout: 1_000 });
    await expect(page.getByText('1 place imported')).toBeVisible();
  }).toPass();

  expect(await listPrivatePlaces(ada)).toMatchObject([
    { title: 'Book cellar', createdAt: '2024-02-01T12:00:00Z' },
  ]);
});
