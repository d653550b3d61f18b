import type { Locator, Page } from '@playwright/test';

import { openMeetupsPanel, waitUntilTappable } from '../support/actions';
import { getButton, setOnline } from '../support/device';
import { expect, setPhone, SMALL_PHONE, test } from '../support/fixtures';
import {
  createPrivatePlace,
  getFilterField,
  openMyMap,
} from '../support/myMap';
import { failRequests } from '../support/screenshots';

const HANDLE_OFFSET = 16;

async function getTabsTop(page: Page) {
  const tabs = page.getByTestId('panel').getByRole('tablist');
  await expect(tabs).toBeInViewport();
  return Math.round((await tabs.boundingBox())!.y);
}

async function expandPanel(page: Page) {
  await waitUntilTappable(page);
  await page.mouse.move(200, (await getTabsTop(page)) - HANDLE_OFFSET);
  await page.mouse.down();
  await page.mouse.move(200, 100, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => getTabsTop(page)).toBeLessThan(200);
}

/** The tab bar clips the panel, and an assertion does not scroll. */
const expectUnclipped = (locator: Locator) =>
  expect(locator).toBeInViewport({ ratio: 0.99 });

const setSmallPhone = (page: Page) => setPhone(page, SMALL_PHONE);

test('a panel keeps its height while another screen covers it', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('sam'));
  await openMyMap(page, 'Private');
  const initialTop = await getTabsTop(page);

  await getButton(page, 'Add a private pin').click();
  await getButton(page, 'Close').click();

  expect(await getTabsTop(page)).toBe(initialTop);
});

test('an expanded panel returns to its initial height to show a new private place', async ({
  createUser,
  openApp,
}) => {
  const sam = await createUser('sam');
  await createPrivatePlace(sam, { title: 'Old pin' });
  const page = await openApp(sam);
  await openMyMap(page, 'Private');
  const initialTop = await getTabsTop(page);
  await expandPanel(page);

  await getFilterField(page).fill(
    'https://www.google.com/maps/search/41.8902,12.4922',
  );
  await getButton(page, /^Pin this spot/).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hotel');
  await getButton(page, 'Save pin').click();

  await expect.poll(() => getTabsTop(page)).toBe(initialTop);
});

test('the offline state of a panel fits a small phone', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('sam'), {
    beforeLoad: setSmallPhone,
  });
  await setOnline(page, false);

  await openMeetupsPanel(page);

  await expectUnclipped(page.getByText(/^This will load by itself/));
});

test('the error state of a panel fits a small phone', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('sam'), {
    beforeLoad: setSmallPhone,
  });
  await failRequests(/\/meetups/)(page);

  await openMeetupsPanel(page);

  await expectUnclipped(getButton(page, 'Try again'));
});

for (const tabName of ['Saved', 'Been There', 'Private']) {
  test(`the empty state of ${tabName} fits a small phone`, async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser('sam'), {
      beforeLoad: setSmallPhone,
    });

    await openMyMap(page, tabName);

    await expectUnclipped(getButton(page, /^Import/));
  });
}
