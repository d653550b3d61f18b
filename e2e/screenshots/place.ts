import type { Page } from '@playwright/test';

import type { PlaceSummary } from '../../src/api/generated';
import { offsetPosition, type ApiUser } from '../support/api';
import { getButton, setDevice, setOnline } from '../support/device';
import type { OpenAppOptions } from '../support/fixtures';
import {
  captureScreen,
  expect,
  failRequests,
  stallRequests,
  test as base,
} from '../support/screenshots';

const PLACE_PATH = /^\/api\/places\/[^/]+$/;

/** The seeded viewpoint with the most check-ins. */
async function findFeaturedPlace(user: ApiUser): Promise<PlaceSummary> {
  // Level 0 has one cell, which covers the world.
  const { items: places }: { items: PlaceSummary[] } = await user.send(
    'GET',
    '/map/cell-places?level=0&cell=0&category=viewpoint',
  );
  return places.sort((a, b) => b.checkinCount - a.checkinCount)[0]!;
}

const test = base.extend<{
  openPlace(northM: number, options?: OpenAppOptions): Promise<Page>;
}>({
  openPlace: async ({ createUser, openApp }, provide) => {
    const sam = await createUser('sam');
    const place = await findFeaturedPlace(sam);
    await provide((northM, options) =>
      openApp(sam, {
        path: `/places/${place.id}`,
        device: { hasBasemap: false, ...offsetPosition(place, { northM }) },
        ...options,
      }),
    );
  },
});

test('place', async ({ openPlace }) => {
  const page = await openPlace(350);
  await expect(getButton(page, /^Photo by/).first()).toBeVisible();
  await captureScreen(page, 'place');
  await getButton(page, 'React').first().click();
  await captureScreen(page, 'place-notes');
  await getButton(page, 'Add yours').click();
  await getButton(page, 'Add song').click();
  await captureScreen(page, 'place-add-song');
});

test('place, visitor photos', async ({ openPlace }) => {
  const page = await openPlace(350);
  await getButton(page, 'See all').click();
  await captureScreen(page, 'place-visits');
  await getButton(page, /^Photo by/)
    .nth(1)
    .click();
  await captureScreen(page, 'place-photo-viewer');
});

test('place, check-in', async ({ openPlace }) => {
  const page = await openPlace(40);
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'place-checkin');
});

test('place, refused gallery check-in', async ({ openPlace }) => {
  const page = await openPlace(350);
  await getButton(page, 'Seal').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  const buffer = await page.screenshot();
  await (
    await chooser
  ).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
  await expect(page.getByText('has no location')).toBeVisible();
  await captureScreen(page, 'place-seal-refused');
});

test('place, offline without location', async ({ openPlace }) => {
  const page = await openPlace(350, {
    beforeLoad: stallRequests(/\/(songs|notes)$/),
  });
  await expect(getButton(page, /^Photo by/).first()).toBeVisible();
  await expect(page.locator('[data-loading=true]')).toHaveCount(0);
  await setDevice(page, {
    permissions: {
      location: 'blocked',
      camera: 'granted',
      contacts: 'granted',
      notifications: 'granted',
    },
  });
  await expect(getButton(page, 'Check in, Turn on location')).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, 'place-offline');
});

test('place, private with a long title and no content', async ({
  openPlace,
}) => {
  const page = await openPlace(350, {
    async beforeLoad(newPage) {
      await newPage.route(
        /\/api\/places\/[^/]+\/(songs|notes|visitor-photos)/,
        route => route.fulfill({ json: { items: [], nextCursor: null } }),
      );
      await newPage.route('**/checkins/active', route =>
        route.fulfill({ json: [] }),
      );
      await newPage.route(
        url => PLACE_PATH.test(url.pathname),
        async route =>
          route.fulfill({
            json: {
              ...(await (await route.fetch()).json()),
              title:
                'The bench behind the second gate, past the lemon trees, left',
              visibility: 'private',
              saveKind: null,
            },
          }),
      );
    },
  });
  await expect(page.getByText('Only you')).toBeVisible();
  await captureScreen(page, 'place-private');
});

test('place, loading', async ({ openPlace }) => {
  const page = await openPlace(50_000, {
    beforeLoad: stallRequests(/places|discover/),
  });
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, 'place-loading');
});

test('place, error', async ({ openPlace }) => {
  const page = await openPlace(50_000, {
    beforeLoad: failRequests(/places|discover/),
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'place-error');
});
