import type { PlaceSummary } from '../../src/api/generated';
import { FLORENCE, offsetPosition } from '../support/api';
import { getButton, setDevice, setOnline } from '../support/device';
import {
  createPrivatePlace,
  getFilterField,
  openMyMap,
  selectTab,
} from '../support/myMap';
import { captureScreen, expect, test } from '../support/screenshots';

const device = { hasBasemap: false };

test('my map, notes, visit history and plans', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  const notes = [
    'Ask for the table by the railing #date',
    '#date #rainy',
    'Missed the last train. Worth it.',
  ];
  for (const section of ['saved', 'been']) {
    const { items } = await sam.send('GET', `/me/map?section=${section}`);
    for (const [index, { id }] of (items as PlaceSummary[]).entries()) {
      await sam.send('PUT', `/places/${id}/private-note`, {
        text: notes[index % 4] ?? '',
      });
    }
  }
  const page = await openApp(sam);
  await selectTab(page, 'My Map');
  await expect(page.getByText('free saves')).toBeVisible();
  await captureScreen(page, 'my-map');
  await selectTab(page, 'Plans');
  await captureScreen(page, 'my-map-plans');
  await selectTab(page, 'Been There');
  const { y } = (await page
    .getByRole('tab', { name: 'Private' })
    .boundingBox())!;
  await page.mouse.move(195, y - 14);
  await page.mouse.down();
  await page.mouse.move(195, 80, { steps: 8 });
  await page.mouse.up();
  await captureScreen(page, 'my-map-diary');
  await getFilterField(page).fill('nothing like this');
  await captureScreen(page, 'my-map-no-match');
});

test('private places', async ({ createUser, openApp }) => {
  const nora = await createUser('nora_pins');
  const position = offsetPosition(FLORENCE, { northM: 450 });
  await createPrivatePlace(nora, {
    ...position,
    title: 'Nonna’s trattoria',
    category: 'food',
    privateNote: 'Ring twice, and ask for the ribollita #dinner',
  });
  for (let index = 0; index < 12; index++) {
    await createPrivatePlace(nora, {
      ...(index < 5
        ? { lat: 41.89, lng: 12.49 }
        : { lat: 45.434, lng: 12.338 }),
      title: `Tip ${index}`,
      category: index % 2 ? 'cafe' : 'nature',
      privateNote: `#trip_${index}`,
    });
  }
  const page = await openApp(nora, { device });
  await openMyMap(page, 'Private');
  await setDevice(page, offsetPosition(position, { eastM: 30 }));
  await expect(getButton(page, 'Drop it for real')).toBeVisible();
  await captureScreen(page, 'my-map-private');
  await getButton(page, /^Nonna’s trattoria, Food/).click();
  await captureScreen(page, 'private-pin');
  await getButton(page, /^Edit your private note/).click();
  await captureScreen(page, 'private-note');
  await page.goto('/');
  await selectTab(page, 'My Map');
  await setOnline(page, false);
  await getButton(page, 'Add a private pin').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hotel');
  await captureScreen(page, 'private-pin-new');
  await getButton(page, 'Save pin').click();
  await getButton(page, 'Hotel, Waiting for signal').click();
  await captureScreen(page, 'private-pin-waiting');
});
