import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  appTest,
  expect,
  REGULAR_PHONE,
  setPhone,
  SMALL_PHONE,
} from './fixtures';

const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'label',
  'image-alt',
];

/** Runs on the demo city, with its basemap. */
export const test = appTest.extend({
  openApp: ({ openApp }, provide) =>
    provide((user, options) =>
      openApp(user, {
        ...options,
        device: { hasBasemap: true, ...options?.device },
      }),
    ),
});

/** Waits until images and the map have loaded, and two frames in a row are the same. */
async function takeStableScreenshot(page: Page, path: string) {
  let previous = Buffer.alloc(0);
  await expect(async () => {
    await expect(page.locator('[data-loading=true]')).toHaveCount(0);
    const last = previous;
    previous = await page.screenshot({ path, animations: 'disabled' });
    expect(previous.equals(last)).toBe(true);
  }).toPass({ intervals: [200], timeout: 40_000 });
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .withRules(ACCESSIBILITY_RULES)
    .exclude('[aria-hidden=true]')
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`,
    ),
  );
  expect.soft(failures, `accessibility of ${name}`).toEqual([]);
}

/** Writes the page in light and dark at two sizes, and checks labels and contrast. */
export async function captureScreen(page: Page, name: string) {
  for (const phone of [REGULAR_PHONE, SMALL_PHONE]) {
    await setPhone(page, phone);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await takeStableScreenshot(
        page,
        `output/screenshots/${name}-${phone.name}-${colorScheme}.png`,
      );
      if (phone === REGULAR_PHONE) {
        await checkAccessibility(page, `${name} (${colorScheme})`);
      }
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await setPhone(page, REGULAR_PHONE);
}

/** For `beforeLoad`: leaves matching API requests unanswered, which holds the loading state. */
export const stallRequests = (path: RegExp) => (page: Page) =>
  page.route(
    url => url.pathname.startsWith('/api') && path.test(url.pathname),
    () => {},
  );

/** For `beforeLoad`: answers matching API requests with 503. */
export const failRequests = (path: RegExp) => (page: Page) =>
  page.route(
    url => url.pathname.startsWith('/api') && path.test(url.pathname),
    route =>
      route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );

export { expect };
