import { chooseMenuItem, fillPlaceForm, submitPlace } from '../support/actions';
import { getButton, setOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { loseResponse } from '../support/network';

test('acceptance 2: the camera and its form offer no gallery', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  const listButtonLabels = () =>
    page
      .getByRole('button')
      .evaluateAll(buttons => buttons.map(button => button.ariaLabel));

  await expect
    .poll(listButtonLabels)
    .toEqual(['Close', 'Turn flash on', 'Take photo', 'Switch camera']);
  await getButton(page, 'Take photo').click();

  await expect
    .poll(listButtonLabels)
    .toEqual(['Back', 'Retake', expect.stringMatching(/^Drop it/)]);
});

test('a place created offline survives a restart and is sent when the network returns', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await setOnline(page, false);
  await submitPlace(page, 'Corner cafe');
  await expect(
    page.getByText('Waiting for signal · 30 min left'),
  ).toBeVisible();

  await page.goto('/');
  await expect(page.getByText(/Waiting for signal/)).toBeVisible();
  await setOnline(page, true);

  await expect(getButton(page, 'Corner cafe, new')).toBeVisible();
});

test('a queued place that waited 30 minutes can be kept as private', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), {
    path: '/new',
    beforeLoad: newPage => newPage.clock.install(),
  });
  await setOnline(page, false);
  await submitPlace(page, 'Corner cafe');
  await expect(page.getByText(/Waiting for signal/)).toBeVisible();

  await page.clock.fastForward(31 * 60_000);
  await setOnline(page, true);
  await getButton(page, 'Keep as private').click();

  await expect(
    page.getByText('“Corner cafe” is on your private map'),
  ).toBeVisible();
});

test('a lost response is retried and gives one place', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await loseResponse(page, 'POST', '**/api/places');

  await submitPlace(page, 'Corner cafe');

  await expect(page.getByText('“Corner cafe” is on the map')).toBeVisible();
  await expect(getButton(page, 'Corner cafe, new')).toBeVisible();
});

test('after its retries fail, an upload offers Try again', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await page.route('**/api/photos', route => route.fulfill({ status: 503 }), {
    times: 4,
  });

  await submitPlace(page, 'Corner cafe');
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Corner cafe, new')).toBeVisible();
});

test('leaving the form asks before the photo is lost', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await getButton(page, 'Take photo').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});

test('Show on map from a duplicate asks about the draft', async ({
  createUser,
  openApp,
}) => {
  await (await createUser('bob')).createPlace();
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await getButton(page, 'Take photo').click();
  await getButton(page, /^River bridge/)
    .last()
    .click();

  await chooseMenuItem(page, 'Show on map');
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  await expect(page.getByLabel('Name this place')).toHaveCount(0);
});

test('the toast of a new private place leads to it on My Map', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'), { path: '/new' });
  await getButton(page, 'Take photo').click();
  await page.getByLabel('Name this place').fill('My bench');
  await page.getByRole('radio', { name: 'Nature' }).click();
  await page.getByRole('tab', { name: 'Only me' }).click();
  await getButton(page, 'Add to my map').click();

  await getButton(page, 'Show').click();

  await expect(getButton(page, /^My bench, Nature/)).toBeVisible();
});

test('a double tap on the submit button does not reopen the camera', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ada'));
  await getButton(page, 'Drop a place').first().click();
  await fillPlaceForm(page, 'Corner cafe');
  await page.getByRole('tab', { name: 'Only me' }).click();

  await getButton(page, 'Add to my map').dblclick({ delay: 100 });

  await expect(page.getByText('is on your private map')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeHidden();
});
