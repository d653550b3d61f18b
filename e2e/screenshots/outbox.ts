import { submitPlace } from '../support/actions';
import { getButton, setOnline } from '../support/device';
import { captureScreen, expect, test } from '../support/screenshots';

test('outbox', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('sam'), { path: '/discover' });
  await expect(getButton(page, 'Add to my map').first()).toBeVisible();
  await setOnline(page, false);
  await getButton(page, 'Add to my map').first().click();
  await getButton(page, 'Drop a place').click();
  await submitPlace(page, 'Corner cafe');
  await captureScreen(page, 'outbox-map');

  await getButton(page, /^\d waiting/)
    .last()
    .click();
  await captureScreen(page, 'outbox-waiting');

  await page.route('**/api/{photos,places/*/save}', route =>
    route.fulfill({ status: 503 }),
  );
  await setOnline(page, true);
  await expect(getButton(page, 'Try again')).toHaveCount(2);
  await captureScreen(page, 'outbox-failed');
});
