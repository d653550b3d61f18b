import type { Page } from '@playwright/test';

import { FLORENCE, offsetPosition } from '../support/api';
import { getButton, setOnline, waitUntilStored } from '../support/device';
import { expect, test } from '../support/fixtures';

/** Returns the growing list of the API requests that `page` sends from now on. */
function recordRequests(page: Page): string[] {
  const requests: string[] = [];
  page.on('request', request => {
    const [, path] = request.url().split('/api/');
    if (path) {
      requests.push(`${request.method()} /${path}`);
    }
  });
  return requests;
}

const getPhotos = (page: Page) => page.locator('img[src^="data:image/webp"]');

test('a map view loads its thumbnails in one request', async ({
  createUser,
  openApp,
}) => {
  const bob = await createUser('bob');
  for (const northM of [-250, 0, 250]) {
    await bob.createPlace(offsetPosition(FLORENCE, { northM }));
  }
  let requests: string[] = [];
  const page = await openApp(await createUser('ada'), {
    beforeLoad: async newPage => (requests = recordRequests(newPage)),
  });

  await expect.poll(() => getPhotos(page).count()).toBeGreaterThanOrEqual(3);

  expect(requests.filter(item => /thumbnails|photos/.test(item))).toHaveLength(
    1,
  );
});

test('opening a place loads its photo once', async ({
  createUser,
  openApp,
}) => {
  await (await createUser('bob')).createPlace();
  const page = await openApp(await createUser('ada'));
  const requests = recordRequests(page);

  await getButton(page, 'River bridge, new').click();
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();

  expect(requests.filter(item => item.includes('size=large'))).toHaveLength(1);
});

test('a start sends no request twice', async ({ createUser, openApp }) => {
  await (await createUser('bob')).createPlace();
  const page = await openApp(await createUser('ada'));
  await waitUntilStored(page, 'queries:own_places');
  await page.goto('about:blank');
  const requests = recordRequests(page);

  await Promise.all([page.waitForResponse('**/me/device'), page.goto('/')]);

  expect(
    requests.filter((item, index) => requests.indexOf(item) < index),
  ).toEqual([]);
});

test('a saved place that was never shown has its thumbnail offline', async ({
  createUser,
  openApp,
}) => {
  const ada = await createUser('ada');
  const place = await (
    await createUser('bob')
  ).createPlace(offsetPosition(FLORENCE, { northM: 50_000 }));
  await ada.send('PUT', `/places/${place.id}/save`);
  const page = await openApp(ada);
  await waitUntilStored(page, 'River bridge');
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await (await caches.open('thumbnails')).keys()).length,
      ),
    )
    .toBe(1);

  await setOnline(page, false);
  await page.reload();
  await page.getByRole('tab', { name: 'My Map' }).click();

  await expect(getPhotos(page).first()).toBeVisible();
});
