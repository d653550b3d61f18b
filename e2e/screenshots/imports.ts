import { FLORENCE } from '../support/api';
import { getButton } from '../support/device';
import {
  AMBIGUOUS_CSV,
  pickFiles,
  TAKEOUT_LIST,
  TRIP_KML,
} from '../support/imports';
import { captureScreen, expect, test } from '../support/screenshots';

test('import', async ({ createUser, openApp }) => {
  test.slow();
  const user = await createUser('importer');
  await user.send('POST', '/places', {
    ...FLORENCE,
    id: crypto.randomUUID(),
    title: 'Our hotel',
    category: 'other',
    visibility: 'private',
  });
  const page = await openApp(user, { path: '/import' });
  await expect(page.getByText('Bring your places')).toBeVisible();
  await captureScreen(page, 'import-start');

  await pickFiles(page, {
    'Want to go.csv': TAKEOUT_LIST,
    'Florence trip.kml': TRIP_KML,
    'shops.csv': `${AMBIGUOUS_CSV}\nOur hotel,,${FLORENCE.lat},${FLORENCE.lng},`,
    'notes.csv': 'Blu,43.77,11.25',
  });
  await expect(page.getByText('8 places found')).toBeVisible();
  await captureScreen(page, 'import-review');
  await getButton(page, 'Remove notes.csv').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-review-files');
  await getButton(page, 'Check columns and dates').last().click();
  await getButton(page, 'Add to note').click();
  await captureScreen(page, 'import-columns');
  await getButton(page, 'Apply').click();

  await getButton(page, 'Place now').click();
  await captureScreen(page, 'import-placement');
  await getButton(page, 'Close').click();
  await getButton(page, 'Import 5 places').click();
  await expect(page.getByText('5 places imported')).toBeVisible();
  await captureScreen(page, 'import-done');
  await getButton(page, /^2 need a position/).click();
  await captureScreen(page, 'import-unlocated');
  await getButton(page, 'Back').click();
  await getButton(page, 'Show on My Map').click();
  await captureScreen(page, 'import-my-map');
  await getButton(page, /^Corner café, Cafe/).click();
  await captureScreen(page, 'place-without-photo');
});
